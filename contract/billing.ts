import {type InferType, object, string} from 'yup';
import type {PaidTier} from './entitlements';

/** A signed App Store transaction with its certificates has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

/** The yearly subscriptions, which have the same ids in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  tier1: 'com.switchback.app.plus.yearly',
  tier2: 'com.switchback.app.pro.yearly',
};

export const receiptSchema = object({
  store: string().oneOf(['appStore', 'googlePlay']).required(),
  /** A signed App Store transaction or a Google Play purchase token. */
  receipt: string().max(MAX_RECEIPT_LENGTH).required(),
});

export type Receipt = InferType<typeof receiptSchema>;
export type StoreName = Receipt['store'];
