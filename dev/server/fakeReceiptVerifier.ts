import {
  getProductTier,
  InvalidReceiptError,
  type ReceiptVerifier,
} from '../../server/src/billing/receiptVerifier';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Accepts the receipts of `FakeBilling`, each for a year from now. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [prefix, productId] = receipt.split(':');
    if (prefix !== 'dev') {
      throw new InvalidReceiptError('receipt must start with "dev:"');
    }
    return {
      sourceId: receipt,
      tier: getProductTier(productId),
      expiresAt: new Date(Date.now() + YEAR_MS),
      purchasedAt: new Date(),
      issuedAt: new Date(),
    };
  },
};
