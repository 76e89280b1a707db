import type {ServerDependencies} from '../dependencies';
import {generateToken, hashToken} from '../secrets';
import {decryptText, encryptText} from './encryption';

const AUTHORIZATION_LIFETIME_MS = 15 * 60 * 1000;

interface Authorization {
  state: string;
  serviceId: string;
  codeVerifier: string;
}

/** Authorizations that wait for the user's consent. */
export class AuthorizationRepository {
  constructor(private readonly dependencies: ServerDependencies) {}

  async createAuthorization(
    accountId: string,
    serviceId: string,
  ): Promise<Authorization> {
    const {clock, configuration, database} = this.dependencies;
    const state = generateToken();
    const codeVerifier = generateToken();
    await database.query(
      'INSERT INTO service_authorizations VALUES ($1, $2, $3, $4, $5)',
      [
        hashToken(state),
        accountId,
        serviceId,
        encryptText(configuration, codeVerifier),
        new Date(clock.getTimeMs() + AUTHORIZATION_LIFETIME_MS),
      ],
    );
    return {state, serviceId, codeVerifier};
  }

  /** Absent if `state` is unknown, used, expired or another account's. */
  async consumeAuthorization(
    accountId: string,
    state: string,
  ): Promise<Authorization | undefined> {
    const {clock, configuration, database} = this.dependencies;
    const {rows} = await database.query<{serviceId: string; verifier: Buffer}>(
      `DELETE FROM service_authorizations
       WHERE state_hash = $1 AND account_id = $2 AND expires_at > $3
       RETURNING service_id AS "serviceId", encrypted_code_verifier AS verifier`,
      [hashToken(state), accountId, new Date(clock.getTimeMs())],
    );
    const [row] = rows;
    const codeVerifier = row && decryptText(configuration, row.verifier);
    return codeVerifier
      ? {state, serviceId: row.serviceId, codeVerifier}
      : undefined;
  }
}
