import {type Request, type Response, Router} from 'express';
import {
  type AuthorizationResponse,
  connectionRequestSchema,
  type FitnessService,
  SERVICE_CALLBACK_URL,
} from '../../../contract/services';
import {
  getAccount,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import {AuthorizationRepository} from './authorizationRepository';
import {getConnection} from './getConnection';
import {CALLBACK_PATH, OAuthClient} from './oauthClient';
import {SERVICE_REQUESTS_PER_ACCOUNT} from './serviceRateLimit';

async function startAuthorization(
  dependencies: ServerDependencies,
  {params}: Request,
  response: Response,
): Promise<void> {
  const {accountId, service} = getConnection(
    dependencies,
    response,
    params.serviceId,
  );
  const authorizations = new AuthorizationRepository(dependencies);
  const {state, codeVerifier} = await authorizations.createAuthorization(
    accountId,
    service.id,
  );
  const client = new OAuthClient(dependencies, service);
  response.json({
    url: client.createAuthorizationUrl(state, codeVerifier),
  } satisfies AuthorizationResponse);
}

async function completeAuthorization(
  dependencies: ServerDependencies,
  {body}: Request,
  response: Response,
): Promise<void> {
  const {callbackQuery} = parseInput(connectionRequestSchema, body);
  const query = new URLSearchParams(callbackQuery);
  const authorizations = new AuthorizationRepository(dependencies);
  const authorization = await authorizations.consumeAuthorization(
    getAccount(response).id,
    query.get('state') ?? '',
  );
  if (authorization === undefined) {
    throw new ApiError(400, 'invalidState', 'state is wrong, used or expired');
  }
  const code = query.get('code');
  if (!code) {
    throw new ApiError(400, 'accessDenied', 'callbackQuery has no code');
  }
  const connection = getConnection(
    dependencies,
    response,
    authorization.serviceId,
  );
  await connection.connectWithCode(code, authorization.codeVerifier);
  const {id, name} = connection.service;
  response.json({id, name, isConnected: true} satisfies FitnessService);
}

/** The steps that connect an account to a fitness service. */
export function createAuthorizationRouter(
  dependencies: ServerDependencies,
): Router {
  const router = Router();
  const authenticate = requireAccount(dependencies);
  const limitRate = limitByAccount(dependencies, SERVICE_REQUESTS_PER_ACCOUNT);

  router.post(
    '/services/:serviceId/authorizations',
    authenticate,
    limitRate,
    (request, response) => startAuthorization(dependencies, request, response),
  );

  // The browser has no session. The app completes the connection, so that a consent
  // link that was passed to someone else cannot attach their profile to this account.
  router.get(CALLBACK_PATH, ({url}, response) => {
    const {search} = new URL(url, dependencies.configuration.PUBLIC_URL);
    response.redirect(SERVICE_CALLBACK_URL + search);
  });

  router.post(
    '/services/connections',
    authenticate,
    limitRate,
    (request, response) =>
      completeAuthorization(dependencies, request, response),
  );

  return router;
}
