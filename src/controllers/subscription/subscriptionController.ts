import type {Account} from '../../../contract/accounts';
import type {Receipt} from '../../../contract/billing';
import {includesTier} from '../../../contract/entitlements';
import {selectIsSessionExpired} from '../../core/slices/account.slice';
import {
  selectSubscription,
  selectUnconfirmedPurchase,
  setSubscription,
  setUnconfirmedPurchase,
} from '../../core/slices/subscription.slice';
import type {Product, Purchase} from '../../device/billing';
import {isSubscriptionLapsed} from '../../domain/subscription';
import type {Session} from '../../services/backendClient';
import {BackendError} from '../../services/backendError';
import type {AccountController} from '../account/accountController';
import type {ControllerContext} from '../controllerContext';
import {RetryTimer} from '../retryTimer';

/** When a restore has several outcomes, the user sees the first in this order. */
const VERIFICATION_OUTCOMES = [
  'purchased',
  'unconfirmed',
  'pending',
  'receiptInUse',
  'rejected',
  'nothingToRestore',
] as const;

type VerificationOutcome = (typeof VERIFICATION_OUTCOMES)[number];

export type PurchaseOutcome =
  VerificationOutcome | 'canceled' | 'failed' | 'signInRequired';

const OUTCOMES_BY_ERROR_CODE: Record<string, VerificationOutcome> = {
  purchasePending: 'pending',
  receiptExpired: 'nothingToRestore',
  receiptInUse: 'receiptInUse',
};

/** Takes the store's receipts to the server, which decides the tier. */
export class SubscriptionController {
  private readonly retryTimer: RetryTimer;

  constructor(
    private readonly context: ControllerContext,
    private readonly account: AccountController,
  ) {
    const {device} = context;
    const refreshSubscription = (): void => {
      this.recordSessionExpiry();
      this.dropLapsedSubscription();
      this.confirmPurchase();
    };
    this.retryTimer = new RetryTimer(device, refreshSubscription);
    device.appState.subscribe(refreshSubscription);
    device.connectivity.subscribe(refreshSubscription);
    account.subscribe(refreshSubscription);
  }

  dropLapsedSubscription(): void {
    const {device, store} = this.context;
    const subscription = selectSubscription(store.getState());
    if (isSubscriptionLapsed(subscription, device.clock.getTimeMs())) {
      store.dispatch(setSubscription({tier: 'free'}));
    }
  }

  async purchaseProduct({
    id: productId,
    tier,
  }: Product): Promise<PurchaseOutcome> {
    const {backend, device, store} = this.context;
    const {session} = backend;
    if (session === undefined) {
      return 'signInRequired';
    }
    // A sign-in on the way to the purchase can bring a subscription with it.
    if (includesTier(selectSubscription(store.getState()).tier, tier)) {
      return 'purchased';
    }
    const earlierPurchase = selectUnconfirmedPurchase(store.getState());
    // The process can end between the payment and its verification.
    store.dispatch(
      setUnconfirmedPurchase({accountId: session.accountId, productId}),
    );
    const result = await device.billing.purchase(productId);
    if (result.status === 'purchased') {
      return this.verifyPurchase(result.purchase, session);
    }
    if (result.status !== 'pending') {
      store.dispatch(setUnconfirmedPurchase(earlierPurchase));
    }
    return result.status;
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    const {backend, device} = this.context;
    const {session} = backend;
    if (session === undefined) {
      return 'signInRequired';
    }
    const outcomes: VerificationOutcome[] = [];
    for (const purchase of await device.billing.restore()) {
      outcomes.push(await this.verifyPurchase(purchase, session));
    }
    return (
      VERIFICATION_OUTCOMES.find(outcome => outcomes.includes(outcome)) ??
      'nothingToRestore'
    );
  }

  /** Completes a purchase that was pending, or whose receipt has not reached the server. */
  private confirmPurchase(): void {
    const {backend, store} = this.context;
    const purchase = selectUnconfirmedPurchase(store.getState());
    if (purchase && purchase.accountId === backend.session?.accountId) {
      this.restorePurchases().catch(error =>
        this.retryTimer.handleFailure('Restoring purchases failed', error),
      );
    }
  }

  private async verifyPurchase(
    {productId, ...receipt}: Purchase,
    session: Session,
  ): Promise<VerificationOutcome> {
    const {store} = this.context;
    const outcome = await this.sendReceipt(receipt, session);
    if (outcome === 'unconfirmed' || outcome === 'pending') {
      store.dispatch(
        setUnconfirmedPurchase({accountId: session.accountId, productId}),
      );
    } else if (
      selectUnconfirmedPurchase(store.getState())?.productId === productId
    ) {
      store.dispatch(setUnconfirmedPurchase(undefined));
    }
    return outcome;
  }

  private async sendReceipt(
    data: Receipt,
    session: Session,
  ): Promise<VerificationOutcome> {
    try {
      const account = await this.context.backend.sendRequest<Account>(
        {method: 'POST', url: '/billing/verify', data},
        session,
      );
      this.account.updateAccount(account);
      return 'purchased';
    } catch (error) {
      if (error instanceof BackendError && !error.isTransient) {
        return OUTCOMES_BY_ERROR_CODE[error.code] ?? 'rejected';
      }
      this.retryTimer.handleFailure('Sending a receipt failed', error);
      return 'unconfirmed';
    }
  }

  private recordSessionExpiry(): void {
    const {device, store} = this.context;
    const subscription = selectSubscription(store.getState());
    if (
      selectIsSessionExpired(store.getState()) &&
      !subscription.sessionExpiredAt
    ) {
      const sessionExpiredAt = new Date(device.clock.getTimeMs()).toISOString();
      store.dispatch(setSubscription({...subscription, sessionExpiredAt}));
    }
  }
}
