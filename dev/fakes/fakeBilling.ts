import {v4 as createUuid} from 'uuid';
import {PRODUCT_IDS} from '../../contract/billing';
import type {
  Billing,
  Product,
  Purchase,
  PurchaseResult,
} from '../../src/device/billing';

export class FakeBilling implements Billing {
  products: Product[] = [
    {id: PRODUCT_IDS.tier1, tier: 'tier1', priceText: '$29.99'},
    {id: PRODUCT_IDS.tier2, tier: 'tier2', priceText: '$49.99'},
  ];
  nextStatus: PurchaseResult['status'] = 'purchased';
  private readonly purchases: Purchase[] = [];
  private readonly pendingPurchases: Purchase[] = [];

  async getProducts(): Promise<Product[]> {
    return this.products;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const purchase: Purchase = {
      productId,
      store: 'appStore',
      receipt: `dev:${productId}:${createUuid()}`,
    };
    if (this.nextStatus === 'purchased') {
      this.purchases.push(purchase);
      return {status: 'purchased', purchase};
    }
    if (this.nextStatus === 'pending') {
      this.pendingPurchases.push(purchase);
    }
    return {status: this.nextStatus};
  }

  async restore(): Promise<Purchase[]> {
    return [...this.purchases];
  }

  approvePendingPurchases(): void {
    this.purchases.push(...this.pendingPurchases.splice(0));
  }
}
