import {type Response, Router} from 'express';
import {object} from 'yup';
import {activityIdSchema, fileDetailsSchema} from '../../../contract/files';
import {
  type AuthorizationResponse,
  connectionRequestSchema,
  type FitnessService,
  SERVICE_CALLBACK_URL,
  type ServiceListResponse,
} from '../../../contract/services';
import {
  getAccount,
  getBearerToken,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {getFileContent, readFileBody} from '../files/fileBody';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import type {RateLimit} from '../http/rateLimit';
import {AuthorizationRepository} from './authorizationRepository';
import {CALLBACK_PATH, OAuthClient} from './oauthClient';
import {listConnectedServices, ServiceConnection} from './serviceConnection';
import {uploadActivity} from './uploadActivity';

const SERVICE_REQUESTS_PER_ACCOUNT: RateLimit = {
  name: 'serviceRequestsPerAccount',
  maxRequestCount: 100,
  windowS: 600,
};

const uploadPathSchema = object({activityId: activityIdSchema});

export function createServiceRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const {FITNESS_SERVICES, PUBLIC_URL} = dependencies.configuration;
  const authorizations = new AuthorizationRepository(dependencies);
  const authenticate = requireAccount(dependencies);
  const limitRate = limitByAccount(dependencies, SERVICE_REQUESTS_PER_ACCOUNT);

  function getConnection(
    response: Response,
    serviceId: unknown,
  ): ServiceConnection {
    const service = FITNESS_SERVICES.find(({id}) => id === serviceId);
    if (service === undefined) {
      throw new ApiError(404, 'notFound', `No service has id ${serviceId}`);
    }
    return new ServiceConnection(
      dependencies,
      getAccount(response).id,
      service,
    );
  }

  router.get(
    '/services',
    (request, response, next) =>
      getBearerToken(request) ? authenticate(request, response, next) : next(),
    async (request, response) => {
      const connectedServices = getBearerToken(request)
        ? await listConnectedServices(dependencies, getAccount(response).id)
        : [];
      response.set('Cache-Control', 'no-store').json({
        services: FITNESS_SERVICES.map(service => ({
          id: service.id,
          name: service.name,
          isConnected: connectedServices.includes(service),
        })),
      } satisfies ServiceListResponse);
    },
  );

  router.post(
    '/services/:serviceId/authorizations',
    authenticate,
    limitRate,
    async ({params}, response) => {
      const {accountId, service} = getConnection(response, params.serviceId);
      const {state, codeVerifier} = await authorizations.createAuthorization(
        accountId,
        service.id,
      );
      const client = new OAuthClient(dependencies, service);
      response.json({
        url: client.createAuthorizationUrl(state, codeVerifier),
      } satisfies AuthorizationResponse);
    },
  );

  // The browser has no session. The app completes the connection, so that a consent
  // link that was passed to someone else cannot attach their profile to this account.
  router.get(CALLBACK_PATH, (request, response) => {
    const {search} = new URL(request.url, PUBLIC_URL);
    response.redirect(SERVICE_CALLBACK_URL + search);
  });

  router.post(
    '/services/connections',
    authenticate,
    limitRate,
    async ({body}, response) => {
      const {callbackQuery} = parseInput(connectionRequestSchema, body);
      const query = new URLSearchParams(callbackQuery);
      const authorization = await authorizations.consumeAuthorization(
        getAccount(response).id,
        query.get('state') ?? '',
      );
      if (authorization === undefined) {
        throw new ApiError(
          400,
          'invalidState',
          'state is wrong, used or expired',
        );
      }
      const code = query.get('code');
      if (!code) {
        throw new ApiError(400, 'accessDenied', 'callbackQuery has no code');
      }
      const connection = getConnection(response, authorization.serviceId);
      await connection.connectWithCode(code, authorization.codeVerifier);
      const {id, name} = connection.service;
      response.json({id, name, isConnected: true} satisfies FitnessService);
    },
  );

  router.delete(
    '/services/:serviceId/connection',
    authenticate,
    async ({params}, response) => {
      await getConnection(response, params.serviceId).deleteConnection();
      response.status(204).end();
    },
  );

  router.put(
    '/services/:serviceId/activities/:activityId',
    authenticate,
    limitRate,
    readFileBody,
    async (request, response) => {
      const connection = getConnection(response, request.params.serviceId);
      await uploadActivity(dependencies, connection, {
        activityId: parseInput(uploadPathSchema, request.params).activityId,
        name: parseInput(fileDetailsSchema, request.query).name ?? '',
        content: getFileContent(request),
      });
      response.status(204).end();
    },
  );

  return router;
}
