import type {StoreName} from '../../../contract/billing';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type SubscriptionState,
} from './receiptVerifier';
import {SubscriptionRepository} from './subscriptionRepository';

/** Synchronizes the subscriptions of one store. */
export class SubscriptionService {
  private readonly subscriptions: SubscriptionRepository;

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly store: StoreName,
  ) {
    this.subscriptions = new SubscriptionRepository(dependencies, store);
  }

  async redeemReceipt(receipt: string, accountId: string): Promise<void> {
    const state = await this.getVerifier().verifyReceipt(receipt);
    await this.applyState(state);
    const expiresAt = await this.subscriptions.assignAccount(
      state.sourceId,
      accountId,
    );
    if (expiresAt === undefined) {
      throw new ApiError(
        409,
        'receiptInUse',
        'The receipt belongs to another account',
      );
    }
    if (expiresAt.getTime() <= this.dependencies.clock.getTimeMs()) {
      throw new ApiError(400, 'receiptExpired', 'The subscription has ended');
    }
    await state.acknowledgePurchase?.();
  }

  async applyNotification(signedPayload: string): Promise<void> {
    const state = await this.getVerifier().verifyNotification?.(signedPayload);
    if (state) {
      await this.applyState(state);
    }
  }

  /** Polls for renewals and refunds, in a store whose receipts are also their subscriptions' ids. */
  async refreshDueSubscriptions(): Promise<void> {
    const {logger, shutdownSignal} = this.dependencies;
    while (!shutdownSignal.aborted) {
      const sourceId = await this.subscriptions.claimDueSubscription();
      if (sourceId === undefined) {
        return;
      }
      try {
        const state = await this.getVerifier().verifyReceipt(sourceId);
        await this.applyState(state);
        await state.acknowledgePurchase?.();
      } catch (error) {
        logger.warn({err: error}, 'Refreshing a subscription failed');
      }
    }
  }

  private async applyState(state: SubscriptionState): Promise<void> {
    await this.subscriptions.saveState(state);
    if (state.replacedSourceId) {
      await this.subscriptions.retireSubscription(state.replacedSourceId);
    }
  }

  private getVerifier(): ReceiptVerifier {
    const verifier = this.dependencies.receiptVerifiers[this.store];
    if (verifier === undefined) {
      throw new InvalidReceiptError(
        `The store ${this.store} is not configured`,
      );
    }
    return verifier;
  }
}
