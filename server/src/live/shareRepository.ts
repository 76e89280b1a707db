import maxBy from 'lodash/maxBy';
import {
  type PointBatch,
  SHARE_LIFETIME_MS,
  type ShareRequest,
  type ShareSettings,
} from '../../../contract/live';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {generateToken, hashToken} from '../secrets';

/** More than five days at one point in 5 s. */
const MAX_SHARE_POINT_COUNT = 100_000;
const OWNED_SHARE = 'token_hash = $1 AND account_id = $2 AND expires_at > $3';

/** One statement, because it runs for every point. The row lock serializes a share's batches. */
const INSERT_POINTS = `
  WITH share AS (
    SELECT token_hash, point_count >= ${MAX_SHARE_POINT_COUNT} AS is_full
    FROM live_shares WHERE ${OWNED_SHARE} FOR NO KEY UPDATE
  ), inserted AS (
    INSERT INTO live_points
    SELECT token_hash, point.*
    FROM share, jsonb_to_recordset($4) AS point ("timeMs" bigint, lat float8, lon float8)
    WHERE NOT is_full
    ON CONFLICT DO NOTHING RETURNING time_ms
  ), updated AS (
    UPDATE live_shares SET
      point_count = point_count + batch.count,
      revision = revision + (batch.min < latest_time_ms)::integer,
      latest_time_ms = greatest(latest_time_ms, batch.max),
      latest_point = CASE WHEN batch.max > latest_time_ms THEN $5 ELSE latest_point END,
      expires_at = CASE WHEN batch.max > latest_time_ms THEN $6 ELSE expires_at END
    FROM (SELECT count(*), min(time_ms), max(time_ms) FROM inserted) AS batch
    WHERE token_hash = $1 AND batch.count > 0
  )
  SELECT is_full AS "isFull" FROM share`;

export interface ShareKey {
  token: string;
  accountId: string;
}

/** The owner's operations. Each answers 404 unless the account owns an unexpired share with the token. */
export class ShareRepository {
  constructor(private readonly dependencies: ServerDependencies) {}

  /** Returns the token, of which only the hash is stored. */
  async createShare(
    accountId: string,
    {activityId, fields}: ShareRequest,
  ): Promise<string> {
    const token = generateToken();
    await this.dependencies.database.query(
      `INSERT INTO live_shares (token_hash, account_id, activity_id, settings, expires_at)
       VALUES ($1, $2, $3, $4, $5)`,
      [
        hashToken(token),
        accountId,
        activityId,
        {fields},
        this.calculateExpiry(0),
      ],
    );
    return token;
  }

  async updateSettings(
    key: ShareKey,
    {route, ...settings}: ShareSettings,
  ): Promise<void> {
    await this.queryOwnedShare(key, {
      text: `UPDATE live_shares
             SET settings = settings || $4, route = coalesce($5, route), revision = revision + 1
             WHERE ${OWNED_SHARE}`,
      values: [settings, route],
    });
  }

  async insertPoints(
    key: ShareKey,
    {points, ageMs}: PointBatch,
  ): Promise<void> {
    const {isFull} = await this.queryOwnedShare<{isFull: boolean}>(key, {
      name: 'insertLivePoints',
      text: INSERT_POINTS,
      values: [
        JSON.stringify(points),
        maxBy(points, 'timeMs'),
        this.calculateExpiry(ageMs),
      ],
    });
    if (isFull) {
      const message = `A share holds at most ${MAX_SHARE_POINT_COUNT} points`;
      throw new ApiError(413, 'quotaExceeded', message);
    }
  }

  async deleteShare(key: ShareKey): Promise<void> {
    await this.queryOwnedShare(key, {
      text: `DELETE FROM live_shares WHERE ${OWNED_SHARE}`,
      values: [],
    });
  }

  private calculateExpiry(ageMs: number): Date {
    const timeMs = this.dependencies.clock.getTimeMs();
    return new Date(timeMs - ageMs + SHARE_LIFETIME_MS);
  }

  /** `values` start at $4, after the parameters of `OWNED_SHARE`. */
  private async queryOwnedShare<Row extends object>(
    {token, accountId}: ShareKey,
    {values, ...query}: {name?: string; text: string; values: unknown[]},
  ): Promise<Row> {
    const {clock, database} = this.dependencies;
    const now = new Date(clock.getTimeMs());
    const {rowCount, rows} = await database.query<Row>({
      ...query,
      values: [hashToken(token), accountId, now, ...values],
    });
    if (rowCount === 0) {
      const message = 'The account has no share with this token';
      throw new ApiError(404, 'notFound', message);
    }
    return rows[0];
  }
}
