import maxBy from 'lodash/maxBy';
import {ApiError} from '../http/apiError';
import {
  getProductTier,
  InvalidReceiptError,
  type ReceiptVerifier,
  StoreUnavailableError,
  type SubscriptionState,
} from './receiptVerifier';

const TIMEOUT_MS = 8000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A canceled subscription lasts until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface GooglePlayOptions {
  apiUrl: string;
  packageName: string;
  getAuthorizationHeaders(): Promise<Headers>;
}

/** The fields of the API's SubscriptionPurchaseV2 that decide the tier. */
interface SubscriptionPurchase {
  subscriptionState: string;
  acknowledgementState: string;
  /** Absent until the first payment has been made. */
  startTime?: string;
  linkedPurchaseToken?: string;
  lineItems: {productId: string; expiryTime?: string}[];
}

function createOutageError(cause: string): ApiError {
  return new StoreUnavailableError(
    `The request to Google Play failed with ${cause}`,
  );
}

/** Looks purchase tokens up with the Google Play Developer API. */
export class GooglePlayVerifier implements ReceiptVerifier {
  constructor(private readonly options: GooglePlayOptions) {}

  async verifyReceipt(purchaseToken: string): Promise<SubscriptionState> {
    const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
    const issuedAt = new Date();
    const response = await this.sendRequest(
      'GET',
      `subscriptionsv2/${tokenPath}`,
    );
    const purchase = (await response.json()) as SubscriptionPurchase;
    if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      throw new ApiError(409, 'purchasePending', 'The payment is pending');
    }
    // A deferred change of plan adds an item that has no expiry yet.
    const item = maxBy(purchase.lineItems, 'expiryTime');
    if (!purchase.startTime || !item?.expiryTime) {
      throw new InvalidReceiptError('The subscription has never started');
    }
    const isEntitled = ENTITLED_STATES.includes(purchase.subscriptionState);
    const needsAcknowledgement =
      isEntitled &&
      purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      sourceId: purchaseToken,
      tier: getProductTier(item.productId),
      expiresAt: new Date(
        Math.min(
          Date.parse(item.expiryTime),
          isEntitled ? Infinity : issuedAt.getTime(),
        ),
      ),
      purchasedAt: new Date(purchase.startTime),
      issuedAt,
      replacedSourceId: purchase.linkedPurchaseToken,
      // Google refunds a purchase that is not acknowledged within three days.
      acknowledgePurchase: needsAcknowledgement
        ? () =>
            this.sendRequest(
              'POST',
              `subscriptions/${item.productId}/${tokenPath}:acknowledge`,
            )
        : undefined,
    };
  }

  private async sendRequest(method: string, path: string): Promise<Response> {
    const {apiUrl, packageName, getAuthorizationHeaders} = this.options;
    const response = await fetch(
      `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
      {
        method,
        headers: await getAuthorizationHeaders(),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      },
    ).catch(error => {
      throw createOutageError(error.name);
    });
    if (method === 'GET' && UNKNOWN_TOKEN_STATUSES.includes(response.status)) {
      throw new InvalidReceiptError('Google Play does not know the token');
    }
    if (!response.ok) {
      throw createOutageError(`status ${response.status}`);
    }
    return response;
  }
}
