import findKey from 'lodash/findKey';
import {PRODUCT_IDS, type StoreName} from '../../../contract/billing';
import type {PaidTier} from '../../../contract/entitlements';
import {ApiError} from '../http/apiError';

/** A store's statement about one subscription. */
export interface SubscriptionState {
  /** Stays the same across renewals. */
  sourceId: string;
  tier: PaidTier;
  /** In the past after a refund, or while payment is on hold. */
  expiresAt: Date;
  /** The start of the purchase that the statement describes. */
  purchasedAt: Date;
  issuedAt: Date;
  /** The subscription that an upgrade or a downgrade has ended. */
  replacedSourceId?: string;
  /** Present if the store must be told once the tier has been granted. */
  acknowledgePurchase?(): Promise<unknown>;
}

/** Each method rejects with an `ApiError` unless the store confirms its argument. */
export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<SubscriptionState>;
  /** Resolves without a state if the notification concerns no transaction. */
  verifyNotification?(
    signedPayload: string,
  ): Promise<SubscriptionState | undefined>;
}

/** A store without a verifier rejects every receipt. */
export type ReceiptVerifiers = Partial<Record<StoreName, ReceiptVerifier>>;

export class InvalidReceiptError extends ApiError {
  constructor(message: string) {
    super(400, 'invalidReceipt', message);
  }
}

export class StoreUnavailableError extends ApiError {
  constructor(message: string) {
    super(502, 'storeUnavailable', message);
  }
}

export function getProductTier(productId: string | undefined): PaidTier {
  const tier = findKey(PRODUCT_IDS, id => id === productId);
  if (tier === undefined) {
    throw new InvalidReceiptError(`productId ${productId} is unknown`);
  }
  return tier as PaidTier;
}
