import maxBy from 'lodash/maxBy';
import {TIERS} from '../../../contract/entitlements';
import {
  selectSubscription,
  setSubscription,
} from '../../core/slices/subscription.slice';
import type {Purchase, PurchaseResult} from '../../device/billing';
import {isSubscriptionLapsed} from '../../domain/subscription';
import type {ControllerContext} from '../controllerContext';

export type PurchaseOutcome = PurchaseResult['status'] | 'nothingToRestore';

/** Keeps the cached tier in step with the app store. */
export class SubscriptionController {
  constructor(private readonly context: ControllerContext) {
    this.dropLapsedSubscription();
    context.device.appState.subscribe(() => this.dropLapsedSubscription());
  }

  async purchaseProduct(productId: string): Promise<PurchaseOutcome> {
    const result = await this.context.device.billing.purchase(productId);
    return result.status === 'purchased'
      ? this.applyPurchases([result.purchase])
      : result.status;
  }

  async restorePurchases(): Promise<PurchaseOutcome> {
    return this.applyPurchases(await this.context.device.billing.restore());
  }

  private async applyPurchases(
    purchases: Purchase[],
  ): Promise<PurchaseOutcome> {
    const {device, store} = this.context;
    const products = await device.billing.getProducts();
    const product = maxBy(
      products.filter(({id}) =>
        purchases.some(({productId}) => productId === id),
      ),
      ({tier}) => TIERS.indexOf(tier),
    );
    if (product === undefined) {
      return 'nothingToRestore';
    }
    store.dispatch(setSubscription({tier: product.tier}));
    return 'purchased';
  }

  private dropLapsedSubscription(): void {
    const {device, store} = this.context;
    const subscription = selectSubscription(store.getState());
    if (isSubscriptionLapsed(subscription, device.clock.getTimeMs())) {
      store.dispatch(setSubscription({tier: 'free'}));
    }
  }
}
