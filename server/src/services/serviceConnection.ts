import {type Queryable, runTransaction} from '../database/runTransaction';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {decryptText, encryptText} from './encryption';
import {fetchFromService} from './fetchFromService';
import {OAuthClient, type Tokens} from './oauthClient';
import type {ServiceConfiguration} from './serviceConfiguration';

/** An access token must outlast the upload that it authorizes. */
const MIN_TOKEN_LIFETIME_MS = 120_000;
const CONNECTION_ROW =
  'FROM service_connections WHERE account_id = $1 AND service_id = $2';

export async function listConnectedServices(
  {configuration, database}: ServerDependencies,
  accountId: string,
): Promise<ServiceConfiguration[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT service_id AS id FROM service_connections WHERE account_id = $1',
    [accountId],
  );
  return configuration.FITNESS_SERVICES.filter(service =>
    rows.some(({id}) => id === service.id),
  );
}

/** One account's access to one service. */
export class ServiceConnection {
  private readonly client: OAuthClient;

  constructor(
    private readonly dependencies: ServerDependencies,
    readonly accountId: string,
    readonly service: ServiceConfiguration,
  ) {
    this.client = new OAuthClient(dependencies, service);
  }

  async connectWithCode(code: string, codeVerifier: string): Promise<void> {
    const tokens = await this.client.exchangeCode(code, codeVerifier);
    if (tokens === undefined) {
      const message = `Service ${this.service.id} refused the authorization code`;
      throw new ApiError(400, 'authorizationFailed', message);
    }
    await this.saveTokens(tokens);
  }

  /** Succeeds even if the service cannot be told. */
  async deleteConnection(): Promise<void> {
    const tokens = await this.queryTokens(
      `DELETE ${CONNECTION_ROW} RETURNING encrypted_tokens`,
    );
    if (tokens) {
      await this.client
        .revokeTokens(tokens)
        .catch(error =>
          this.dependencies.logger.warn({err: error}, 'Revocation failed'),
        );
    }
  }

  /** Adds a valid access token. Answers 409 `notConnected` if none can be obtained. */
  async sendRequest(
    url: string | URL,
    init: Omit<RequestInit, 'headers'> = {},
  ): Promise<Response> {
    const sendWithTokens = ({accessToken}: Tokens): Promise<Response> =>
      fetchFromService(this.service, url, {
        ...init,
        headers: {Authorization: `Bearer ${accessToken}`},
      });
    const tokens = await this.getValidTokens();
    const response = await sendWithTokens(tokens);
    return response.status === 401
      ? sendWithTokens(await this.getValidTokens(tokens.accessToken))
      : response;
  }

  private async getValidTokens(rejectedAccessToken?: string): Promise<Tokens> {
    const tokens = await runTransaction(this.dependencies.database, client =>
      this.refreshStaleTokens(client, rejectedAccessToken),
    );
    if (tokens === undefined) {
      const message = `The account is not connected to service ${this.service.id}`;
      throw new ApiError(409, 'notConnected', message);
    }
    return tokens;
  }

  /** Locks the row, because a service that rotates refresh tokens accepts each only once. */
  private async refreshStaleTokens(
    transaction: Queryable,
    rejectedAccessToken?: string,
  ): Promise<Tokens | undefined> {
    const tokens = await this.queryTokens(
      `SELECT encrypted_tokens ${CONNECTION_ROW} FOR UPDATE`,
      transaction,
    );
    const isRejected = tokens?.accessToken === rejectedAccessToken;
    if (tokens && !isRejected && !this.isExpiring(tokens)) {
      return tokens;
    }
    const newTokens = tokens && (await this.client.refreshTokens(tokens));
    if (newTokens) {
      await this.saveTokens(newTokens, transaction);
    } else {
      await transaction.query(`DELETE ${CONNECTION_ROW}`, this.key);
    }
    return newTokens;
  }

  private get key(): string[] {
    return [this.accountId, this.service.id];
  }

  private isExpiring({expiresAtMs = Infinity}: Tokens): boolean {
    const lifetimeMs = expiresAtMs - this.dependencies.clock.getTimeMs();
    return lifetimeMs < MIN_TOKEN_LIFETIME_MS;
  }

  private async queryTokens(
    sql: string,
    database: Queryable = this.dependencies.database,
  ): Promise<Tokens | undefined> {
    const {rows} = await database.query(sql, this.key);
    const encrypted: Buffer | undefined = rows.at(0)?.encrypted_tokens;
    const json =
      encrypted && decryptText(this.dependencies.configuration, encrypted);
    return json ? JSON.parse(json) : undefined;
  }

  private async saveTokens(
    tokens: Tokens,
    database: Queryable = this.dependencies.database,
  ): Promise<void> {
    const {configuration} = this.dependencies;
    await database.query(
      `INSERT INTO service_connections VALUES ($1, $2, $3)
       ON CONFLICT (account_id, service_id) DO UPDATE SET encrypted_tokens = $3`,
      [...this.key, encryptText(configuration, JSON.stringify(tokens))],
    );
  }
}
