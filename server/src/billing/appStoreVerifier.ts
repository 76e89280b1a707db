import {
  type Environment,
  SignedDataVerifier,
  type VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {
  getProductTier,
  InvalidReceiptError,
  type ReceiptVerifier,
  StoreUnavailableError,
  type SubscriptionState,
} from './receiptVerifier';

/** Asks Apple's OCSP responders about a chain that leads to the root, and caches the answer for 15 minutes. */
const ARE_ONLINE_CHECKS_ENABLED = true;

interface AppStoreOptions {
  rootCertificate: Buffer;
  /** The library skips the signature check in its other environments. */
  environment: Environment.PRODUCTION | Environment.SANDBOX;
  bundleId: string;
  appAppleId?: number;
}

function rejectSignature({status}: VerificationException): never {
  if (status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    throw new StoreUnavailableError('The OCSP request to Apple failed');
  }
  throw new InvalidReceiptError(
    `Verifying the signed data failed with ${VerificationStatus[status]}`,
  );
}

/** Verifies StoreKit 2 transactions and version 2 server notifications. */
export class AppStoreVerifier implements ReceiptVerifier {
  private readonly verifier: SignedDataVerifier;

  constructor(options: AppStoreOptions) {
    this.verifier = new SignedDataVerifier(
      [options.rootCertificate],
      ARE_ONLINE_CHECKS_ENABLED,
      options.environment,
      options.bundleId,
      options.appAppleId,
    );
  }

  async verifyReceipt(signedTransaction: string): Promise<SubscriptionState> {
    const {
      originalTransactionId,
      productId,
      purchaseDate,
      signedDate,
      expiresDate,
      revocationDate,
    } = await this.verifier
      .verifyAndDecodeTransaction(signedTransaction)
      .catch(rejectSignature);
    if (
      !originalTransactionId ||
      !purchaseDate ||
      !signedDate ||
      !expiresDate
    ) {
      throw new InvalidReceiptError('The transaction is not a subscription');
    }
    return {
      sourceId: originalTransactionId,
      tier: getProductTier(productId),
      expiresAt: new Date(Math.min(expiresDate, revocationDate ?? Infinity)),
      purchasedAt: new Date(purchaseDate),
      issuedAt: new Date(signedDate),
    };
  }

  async verifyNotification(
    signedPayload: string,
  ): Promise<SubscriptionState | undefined> {
    const {data} = await this.verifier
      .verifyAndDecodeNotification(signedPayload)
      .catch(rejectSignature);
    return data?.signedTransactionInfo
      ? this.verifyReceipt(data.signedTransactionInfo)
      : undefined;
  }
}
