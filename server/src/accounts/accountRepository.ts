import type {Account} from '../../../contract/accounts';
import {type Tier, TIERS} from '../../../contract/entitlements';
import type {ServerDependencies} from '../dependencies';
import {generateToken, hashToken} from '../secrets';

const SESSION_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

/** Selects accounts with their highest unexpired subscription. $1 is the time and $2 is TIERS. */
const SELECT_ACCOUNTS = `
  SELECT accounts.id, email, coalesce(best.tier, 'free') AS tier, best.expires_at AS "tierExpiresAt"
  FROM accounts LEFT JOIN LATERAL (
    SELECT tier, expires_at FROM subscriptions
    WHERE account_id = accounts.id AND (expires_at IS NULL OR expires_at > $1)
    ORDER BY array_position($2::text[], tier) DESC, expires_at DESC NULLS FIRST
    LIMIT 1
  ) AS best ON true`;

type AccountRow = Omit<Account, 'tierExpiresAt'> & {tierExpiresAt: Date | null};

export class AccountRepository {
  constructor(
    private readonly dependencies: Pick<
      ServerDependencies,
      'clock' | 'database'
    >,
  ) {}

  findAccountByEmail(email: string): Promise<Account | undefined> {
    return this.findAccount('email = $3', email);
  }

  findAccountByToken(token: string): Promise<Account | undefined> {
    return this.findAccount(
      'id = (SELECT account_id FROM sessions WHERE token_hash = $3 AND sessions.expires_at > $1)',
      hashToken(token),
    );
  }

  async getAccount(accountId: string): Promise<Account> {
    const account = await this.findAccount('id = $3', accountId);
    if (account === undefined) {
      throw new RangeError(`No account has the id ${accountId}`);
    }
    return account;
  }

  /** Returns the id of the account of `email`, which is created if necessary. */
  async upsertAccount(email: string): Promise<string> {
    const {rows} = await this.dependencies.database.query<{id: string}>(
      `INSERT INTO accounts (email) VALUES ($1)
       ON CONFLICT (email) DO UPDATE SET email = $1 RETURNING id`,
      [email],
    );
    return rows[0].id;
  }

  /**
   * Every table with an account's data references it with ON DELETE CASCADE. An ended
   * subscription stays without its account, so that a refunded receipt cannot be replayed.
   */
  async deleteAccount(accountId: string): Promise<void> {
    const {clock, database} = this.dependencies;
    await database.query(
      `WITH detached AS (
         UPDATE subscriptions SET account_id = NULL WHERE account_id = $1 AND expires_at <= $2
       )
       DELETE FROM accounts WHERE id = $1`,
      [accountId, new Date(clock.getTimeMs())],
    );
  }

  /** Replaces the operator's earlier grant. Store subscriptions are unaffected. */
  async grantTier(accountId: string, tier: Tier): Promise<void> {
    await this.dependencies.database.query(
      `INSERT INTO subscriptions (source, source_id, account_id, tier)
       VALUES ('operator', $1::uuid, $1::uuid, $2)
       ON CONFLICT (source, source_id) DO UPDATE SET tier = $2`,
      [accountId, tier],
    );
  }

  /** Returns the bearer token, of which only a hash is stored. */
  async createSession(accountId: string): Promise<string> {
    const token = generateToken();
    await this.dependencies.database.query(
      'INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
      [hashToken(token), accountId, this.getSessionExpiry()],
    );
    return token;
  }

  async extendSession(token: string): Promise<void> {
    await this.dependencies.database.query(
      'UPDATE sessions SET expires_at = $2 WHERE token_hash = $1',
      [hashToken(token), this.getSessionExpiry()],
    );
  }

  async deleteSession(token: string): Promise<void> {
    await this.dependencies.database.query(
      'DELETE FROM sessions WHERE token_hash = $1',
      [hashToken(token)],
    );
  }

  private getSessionExpiry(): Date {
    return new Date(this.dependencies.clock.getTimeMs() + SESSION_LIFETIME_MS);
  }

  private async findAccount(
    condition: string,
    value: string | Buffer,
  ): Promise<Account | undefined> {
    const {clock, database} = this.dependencies;
    const {rows} = await database.query<AccountRow>(
      `${SELECT_ACCOUNTS} WHERE ${condition}`,
      [new Date(clock.getTimeMs()), TIERS, value],
    );
    const row = rows.at(0);
    return (
      row && {...row, tierExpiresAt: row.tierExpiresAt?.toISOString() ?? null}
    );
  }
}
