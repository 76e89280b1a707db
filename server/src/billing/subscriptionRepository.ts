import type {StoreName} from '../../../contract/billing';
import type {ServerDependencies} from '../dependencies';
import type {SubscriptionState} from './receiptVerifier';

export class SubscriptionRepository {
  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly store: StoreName,
  ) {}

  /** Ignores a statement older than the stored one, so that a replayed receipt cannot undo a refund. */
  async saveState(state: SubscriptionState): Promise<void> {
    const {clock, database} = this.dependencies;
    await database.query(
      `INSERT INTO subscriptions AS stored (source, source_id, tier, expires_at, purchased_at, issued_at, checked_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7)
       ON CONFLICT (source, source_id) DO UPDATE
       SET tier = $3, expires_at = $4, purchased_at = $5, issued_at = $6, checked_at = $7
       WHERE (stored.purchased_at, stored.issued_at) <= ($5, $6)`,
      [
        this.store,
        state.sourceId,
        state.tier,
        state.expiresAt,
        state.purchasedAt,
        state.issuedAt,
        new Date(clock.getTimeMs()),
      ],
    );
  }

  /** Ends a subscription permanently: no later statement is newer than infinity. */
  async retireSubscription(sourceId: string): Promise<void> {
    await this.dependencies.database.query(
      `INSERT INTO subscriptions (source, source_id, tier, expires_at, purchased_at)
       VALUES ($1, $2, 'free', 'epoch', 'infinity')
       ON CONFLICT (source, source_id) DO UPDATE SET expires_at = 'epoch', purchased_at = 'infinity'`,
      [this.store, sourceId],
    );
  }

  /** Returns the stored expiry, or nothing if the subscription belongs to another account. */
  async assignAccount(
    sourceId: string,
    accountId: string,
  ): Promise<Date | undefined> {
    const {rows} = await this.dependencies.database.query<{expiresAt: Date}>(
      `UPDATE subscriptions SET account_id = $3
       WHERE source = $1 AND source_id = $2 AND (account_id IS NULL OR account_id = $3)
       RETURNING expires_at AS "expiresAt"`,
      [this.store, sourceId, accountId],
    );
    return rows.at(0)?.expiresAt;
  }

  /**
   * Marks one subscription as checked and returns its id. One is due daily until 90 days
   * after its expiry, which covers a payment hold, and every 10 minutes within a day of it.
   */
  async claimDueSubscription(): Promise<string | undefined> {
    const {clock, database} = this.dependencies;
    const {rows} = await database.query<{sourceId: string}>(
      `UPDATE subscriptions SET checked_at = $2 WHERE source = $1 AND source_id = (
         SELECT source_id FROM subscriptions
         WHERE source = $1 AND $2::timestamptz - expires_at < '90 days'
           AND $2 - checked_at >= CASE
             WHEN $2 - expires_at BETWEEN '-1 day' AND '1 day' THEN interval '10 minutes'
             ELSE interval '1 day'
           END
         LIMIT 1 FOR UPDATE SKIP LOCKED
       ) RETURNING source_id AS "sourceId"`,
      [this.store, new Date(clock.getTimeMs())],
    );
    return rows.at(0)?.sourceId;
  }
}
