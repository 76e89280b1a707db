import type {Tier} from '../../contract/entitlements';

const OFFLINE_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export interface Subscription {
  tier: Tier;
  /** ISO 8601. Absent if the tier does not expire. */
  expiresAt?: string;
}

/** Returns whether a cached subscription is more than 7 days past its expiry. */
export function isSubscriptionLapsed(
  {expiresAt}: Subscription,
  timeMs: number,
): boolean {
  return (
    expiresAt !== undefined &&
    timeMs > Date.parse(expiresAt) + OFFLINE_GRACE_PERIOD_MS
  );
}
