import {ApiError} from '../http/apiError';
import type {ServiceConfiguration} from './serviceConfiguration';

/** Shorter than the app's request timeout of 10 s. */
const DEFAULT_TIMEOUT_MS = 8000;
const DEFAULT_RETRY_AFTER_S = 60;

export class ServiceUnavailableError extends ApiError {
  constructor({id}: ServiceConfiguration, reason: string) {
    super(502, 'serviceUnavailable', `Service ${id} ${reason}`);
  }
}

/** Rejects with a 502 or 429 `ApiError` if the same request can succeed later. */
export async function fetchFromService(
  service: ServiceConfiguration,
  url: string | URL,
  init: RequestInit,
): Promise<Response> {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DEFAULT_TIMEOUT_MS),
    // A redirect could take the credentials in the body to another host.
    redirect: 'error',
    ...init,
  }).catch(() => {
    throw new ServiceUnavailableError(service, 'did not answer');
  });
  const {status, headers} = response;
  if (status === 429) {
    const retryAfterS =
      Number(headers.get('Retry-After')) || DEFAULT_RETRY_AFTER_S;
    const message = `Service ${service.id} answered with status 429`;
    throw new ApiError(429, 'rateLimited', message, {
      'Retry-After': String(retryAfterS),
    });
  }
  if (status >= 500) {
    throw new ServiceUnavailableError(
      service,
      `answered with status ${status}`,
    );
  }
  return response;
}
