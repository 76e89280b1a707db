import get from 'lodash/get';
import {number, object, string} from 'yup';
import type {ServerDependencies} from '../dependencies';
import {hashToken} from '../secrets';
import {fetchFromService, ServiceUnavailableError} from './fetchFromService';
import type {ServiceConfiguration} from './serviceConfiguration';

export const CALLBACK_PATH = '/services/callback';

const tokenResponseSchema = object({
  access_token: string().required(),
  refresh_token: string().nullable(),
  expires_in: number().nullable(),
});

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
  expiresAtMs?: number;
}

/** `invalid_client` means that the operator's credentials are wrong, and the user's grant is still valid. */
function isGrantRejected({status}: Response, body: unknown): boolean {
  return (
    (status === 400 || status === 401) &&
    get(body, 'error') !== 'invalid_client'
  );
}

/** The authorization code grant of RFC 6749, with PKCE (RFC 7636) and revocation (RFC 7009). */
export class OAuthClient {
  private readonly redirectUri: string;

  constructor(
    private readonly dependencies: ServerDependencies,
    private readonly service: ServiceConfiguration,
  ) {
    this.redirectUri = dependencies.configuration.PUBLIC_URL + CALLBACK_PATH;
  }

  createAuthorizationUrl(state: string, codeVerifier: string): string {
    const url = new URL(this.service.authorizationUrl);
    const query = new URLSearchParams({
      ...Object.fromEntries(url.searchParams),
      response_type: 'code',
      client_id: this.service.clientId,
      redirect_uri: this.redirectUri,
      scope: this.service.scope,
      state,
      code_challenge: hashToken(codeVerifier).toString('base64url'),
      code_challenge_method: 'S256',
    });
    url.search = String(query);
    return String(url);
  }

  /** Absent if the service refuses `code`. */
  exchangeCode(
    code: string,
    codeVerifier: string,
  ): Promise<Tokens | undefined> {
    return this.requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: this.redirectUri,
    });
  }

  /** Absent if the service refuses the refresh token, or issued none. */
  async refreshTokens({refreshToken}: Tokens): Promise<Tokens | undefined> {
    return refreshToken === undefined
      ? undefined
      : this.requestTokens({
          grant_type: 'refresh_token',
          refresh_token: refreshToken,
        });
  }

  async revokeTokens({accessToken, refreshToken}: Tokens): Promise<void> {
    const {revocationUrl} = this.service;
    if (revocationUrl) {
      await this.postForm(revocationUrl, {token: refreshToken ?? accessToken});
    }
  }

  private async requestTokens(
    grant: Record<string, string>,
  ): Promise<Tokens | undefined> {
    const response = await this.postForm(this.service.tokenUrl, grant);
    const json = await response.json().catch(() => undefined);
    if (isGrantRejected(response, json)) {
      return undefined;
    }
    const body = await tokenResponseSchema.validate(json).catch(() => {
      const reason = `sent no access_token with status ${response.status}`;
      throw new ServiceUnavailableError(this.service, reason);
    });
    const timeMs = this.dependencies.clock.getTimeMs();
    return {
      accessToken: body.access_token,
      refreshToken: body.refresh_token ?? grant.refresh_token,
      expiresAtMs: body.expires_in
        ? timeMs + body.expires_in * 1000
        : undefined,
    };
  }

  private postForm(
    url: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    return fetchFromService(this.service, url, {
      method: 'POST',
      headers: {Accept: 'application/json'},
      body: new URLSearchParams({
        ...fields,
        client_id: this.service.clientId,
        client_secret: this.service.clientSecret,
      }),
    });
  }
}
