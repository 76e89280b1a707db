import type {ServerDependencies} from '../dependencies';

/** Without `subscriptions`, whose expired rows keep a receipt from being replayed. */
export const EXPIRING_TABLES = [
  'live_shares',
  'rate_limits',
  'service_authorizations',
  'sessions',
  'sign_in_codes',
  'weather_cells',
];

export async function deleteExpiredRows({
  clock,
  database,
}: ServerDependencies): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [
      new Date(clock.getTimeMs()),
    ]);
  }
}
