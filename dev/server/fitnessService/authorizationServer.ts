import {createHash, randomUUID} from 'node:crypto';
import express, {type RequestHandler, Router} from 'express';

export const CLIENT_ID = 'switchback';
export const CLIENT_SECRET = 'a-client-secret-for-development-only';
const ACCESS_TOKEN_LIFETIME_S = 6 * 3600;
const CONSENT_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Trailbook</title>
<form method="post" style="font: 18px sans-serif; max-width: 22em; margin: 4em auto">
  <h1>Trailbook</h1>
  <p>Switchback asks for access to your Trailbook profile.</p>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Deny</button>
</form>`;

export type ConsentDecision = 'allow' | 'deny';

/** OAuth 2.0 with mandatory PKCE, single-use codes and rotating refresh tokens. */
export class AuthorizationServer {
  readonly accessTokens = new Set<string>();
  readonly refreshTokens = new Set<string>();
  private readonly requestsByCode = new Map<string, URLSearchParams>();

  readonly requireAccessToken: RequestHandler = (request, response, next) => {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    if (this.accessTokens.has(token)) {
      next();
    } else {
      response.status(401).json({error: 'invalid_token'});
    }
  };

  /** Returns the URL to which the consent page at `authorizationUrl` redirects. */
  submitConsent(authorizationUrl: string, decision: ConsentDecision): URL {
    const query = new URLSearchParams(authorizationUrl.split('?')[1]);
    const redirectUrl = new URL(query.get('redirect_uri') ?? '');
    redirectUrl.searchParams.set('state', query.get('state') ?? '');
    if (decision === 'allow') {
      const code = randomUUID();
      this.requestsByCode.set(code, query);
      redirectUrl.searchParams.set('code', code);
    } else {
      redirectUrl.searchParams.set('error', 'access_denied');
    }
    return redirectUrl;
  }

  createRouter(): Router {
    return Router()
      .use(express.urlencoded())
      .get('/authorize', (_request, response) => {
        response.send(CONSENT_PAGE);
      })
      .post('/authorize', ({body, url}, response) => {
        response.redirect(String(this.submitConsent(url, body.decision)));
      })
      .post('/token', ({body}, response) => {
        if (
          body.client_id !== CLIENT_ID ||
          body.client_secret !== CLIENT_SECRET
        ) {
          response.status(401).json({error: 'invalid_client'});
        } else if (this.consumeGrant(body)) {
          response.json(this.issueTokens());
        } else {
          response.status(400).json({error: 'invalid_grant'});
        }
      })
      .post('/revoke', ({body}, response) => {
        this.refreshTokens.delete(body.token);
        response.end();
      });
  }

  private consumeGrant(form: Record<string, string>): boolean {
    if (form.grant_type === 'refresh_token') {
      return this.refreshTokens.delete(form.refresh_token);
    }
    const request = this.requestsByCode.get(form.code);
    this.requestsByCode.delete(form.code);
    const challenge = createHash('sha256')
      .update(String(form.code_verifier))
      .digest('base64url');
    return (
      request?.get('code_challenge') === challenge &&
      request.get('redirect_uri') === form.redirect_uri
    );
  }

  private issueTokens(): object {
    const accessToken = randomUUID();
    const refreshToken = randomUUID();
    this.accessTokens.add(accessToken);
    this.refreshTokens.add(refreshToken);
    return {
      token_type: 'Bearer',
      access_token: accessToken,
      refresh_token: refreshToken,
      expires_in: ACCESS_TOKEN_LIFETIME_S,
    };
  }
}
