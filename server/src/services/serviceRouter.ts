import {Router} from 'express';
import {object} from 'yup';
import {activityIdSchema, fileDetailsSchema} from '../../../contract/files';
import type {ServiceListResponse} from '../../../contract/services';
import {
  getAccount,
  getBearerToken,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {getFileContent, readFileBody} from '../http/fileBody';
import {parseInput} from '../http/parseInput';
import {getConnection} from './getConnection';
import {listConnectedServices} from './serviceConnection';
import {SERVICE_REQUESTS_PER_ACCOUNT} from './serviceRateLimit';
import {uploadActivity} from './uploadActivity';

const uploadPathSchema = object({activityId: activityIdSchema});

export function createServiceRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const {FITNESS_SERVICES} = dependencies.configuration;
  const authenticate = requireAccount(dependencies);
  const limitRate = limitByAccount(dependencies, SERVICE_REQUESTS_PER_ACCOUNT);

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

  router.delete(
    '/services/:serviceId/connection',
    authenticate,
    async ({params}, response) => {
      await getConnection(
        dependencies,
        response,
        params.serviceId,
      ).deleteConnection();
      response.status(204).end();
    },
  );

  router.put(
    '/services/:serviceId/activities/:activityId',
    authenticate,
    limitRate,
    readFileBody,
    async (request, response) => {
      const connection = getConnection(
        dependencies,
        response,
        request.params.serviceId,
      );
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
