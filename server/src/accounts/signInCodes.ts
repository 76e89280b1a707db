import {randomInt, timingSafeEqual} from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MIN,
  type CodeVerification,
} from '../../../contract/accounts';
import type {ServerDependencies} from '../dependencies';
import {hashWithSecretKey} from '../secrets';

const MAX_ATTEMPT_COUNT = 5;

function hashCredentials(
  {configuration}: ServerDependencies,
  {email, code}: CodeVerification,
): {emailHash: Buffer; codeHash: Buffer} {
  return {
    emailHash: hashWithSecretKey(configuration, email),
    codeHash: hashWithSecretKey(configuration, `${email}:${code}`),
  };
}

/** Returns a new code, which replaces the earlier one of `email`. */
export async function issueCode(
  dependencies: ServerDependencies,
  email: string,
): Promise<string> {
  const {clock, database} = dependencies;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const {emailHash, codeHash} = hashCredentials(dependencies, {email, code});
  const expiresAt = new Date(clock.getTimeMs() + CODE_LIFETIME_MIN * 60_000);
  await database.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [emailHash, codeHash, expiresAt],
  );
  return code;
}

/** Returns true once for a valid code, however many requests present it concurrently. */
export async function redeemCode(
  dependencies: ServerDependencies,
  verification: CodeVerification,
): Promise<boolean> {
  const {clock, database} = dependencies;
  const {emailHash, codeHash} = hashCredentials(dependencies, verification);
  // Counting before comparing keeps concurrent attempts within the limit.
  const {rows} = await database.query<{codeHash: Buffer}>(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $1 AND expires_at > $2 AND attempt_count < $3
     RETURNING code_hash AS "codeHash"`,
    [emailHash, new Date(clock.getTimeMs()), MAX_ATTEMPT_COUNT],
  );
  if (rows.length === 0 || !timingSafeEqual(rows[0].codeHash, codeHash)) {
    return false;
  }
  const {rowCount} = await database.query(
    'DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2',
    [emailHash, codeHash],
  );
  return rowCount === 1;
}
