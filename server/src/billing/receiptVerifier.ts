import type {PaidTier} from '../../../contract/entitlements';

export interface VerifiedSubscription {
  sourceId: string;
  tier: PaidTier;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedSubscription>;
}

/** A store without a verifier rejects every receipt. */
export type ReceiptVerifiers = Partial<
  Record<'appStore' | 'googlePlay', ReceiptVerifier>
>;
