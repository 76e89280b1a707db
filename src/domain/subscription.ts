import type {Tier} from '../../contract/entitlements';

const OFFLINE_GRACE_PERIOD_MS = 7 * 24 * 60 * 60 * 1000;

export interface Subscription {
  tier: Tier;
  /** ISO 8601. Absent if the tier does not expire. */
  expiresAt?: string;
  /** ISO 8601. Set after a 401, from when the server can no longer report a change. */
  sessionExpiredAt?: string;
}

/** Returns whether more than 7 days have passed since the expiry of the tier or, if it has none, of the session. */
export function isSubscriptionLapsed(
  {expiresAt, sessionExpiredAt}: Subscription,
  timeMs: number,
): boolean {
  const validUntil = expiresAt ?? sessionExpiredAt;
  return (
    validUntil !== undefined &&
    timeMs > Date.parse(validUntil) + OFFLINE_GRACE_PERIOD_MS
  );
}
