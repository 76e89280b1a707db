import type {Response} from 'express';
import {getAccount} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {ServiceConnection} from './serviceConnection';

/** Call only after `requireAccount`. Answers 404 for an unknown `serviceId`. */
export function getConnection(
  dependencies: ServerDependencies,
  response: Response,
  serviceId: unknown,
): ServiceConnection {
  const service = dependencies.configuration.FITNESS_SERVICES.find(
    ({id}) => id === serviceId,
  );
  if (service === undefined) {
    throw new ApiError(404, 'notFound', `No service has id ${serviceId}`);
  }
  return new ServiceConnection(dependencies, getAccount(response).id, service);
}
