import type {PaidTier} from '../../contract/entitlements';

export interface Product {
  id: string;
  tier: PaidTier;
  /** The yearly price, formatted by the store. */
  priceText: string;
}

export interface Purchase {
  productId: string;
  store: 'appStore' | 'googlePlay';
  /** A signed App Store transaction or a Google Play purchase token. */
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'pending' | 'cancelled' | 'failed'};

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Purchase[]>;
}
