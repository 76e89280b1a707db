import type {Receipt} from '../../contract/billing';
import type {PaidTier} from '../../contract/entitlements';

export interface Product {
  id: string;
  tier: PaidTier;
  /** The yearly price, formatted by the store. */
  priceText: string;
}

export interface Purchase extends Receipt {
  productId: string;
}

export type PurchaseResult =
  | {status: 'purchased'; purchase: Purchase}
  | {status: 'pending' | 'canceled' | 'failed'};

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Purchase[]>;
}
