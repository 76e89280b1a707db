import type {
  Billing,
  Product,
  Purchase,
  PurchaseResult,
} from '../../src/device/billing';

export class FakeBilling implements Billing {
  products: Product[] = [
    {id: 'com.switchback.app.plus.yearly', tier: 'tier1', priceText: '$29.99'},
    {id: 'com.switchback.app.pro.yearly', tier: 'tier2', priceText: '$49.99'},
  ];
  nextStatus: PurchaseResult['status'] = 'purchased';
  private readonly purchases: Purchase[] = [];

  async getProducts(): Promise<Product[]> {
    return this.products;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    if (this.nextStatus !== 'purchased') {
      return {status: this.nextStatus};
    }
    const purchase: Purchase = {
      productId,
      store: 'appStore',
      receipt: `dev:${productId}`,
    };
    this.purchases.push(purchase);
    return {status: 'purchased', purchase};
  }

  async restore(): Promise<Purchase[]> {
    return [...this.purchases];
  }
}
