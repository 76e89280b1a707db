import type {AxiosError, AxiosResponse} from 'axios';
import {strFromU8} from 'fflate';
import type {ErrorResponse} from '../../contract/errors';

function readErrorCode({
  config,
  data,
  headers,
  status,
}: AxiosResponse): string | undefined {
  if (!String(headers['content-type']).startsWith('application/json')) {
    // A proxy answered. Only its size limit rejects the request itself.
    return status === 413 ? 'payloadTooLarge' : undefined;
  }
  const body: Partial<ErrorResponse> | undefined =
    config.responseType === 'arraybuffer'
      ? JSON.parse(strFromU8(new Uint8Array(data)))
      : data;
  return body?.error?.code;
}

export class BackendError extends Error {
  constructor(
    /** A code from docs/api.md, or `unreachable` if the server did not answer in time. */
    readonly code: string,
    readonly status?: number,
    readonly retryAfterS?: number,
  ) {
    super(`The request failed with code ${code} and status ${status}`);
  }

  /** Whether the same request can succeed later; after a 401, once the user has signed in. */
  get isTransient(): boolean {
    const {code, status = 0} = this;
    return (
      code === 'unreachable' ||
      status === 401 ||
      status === 429 ||
      status >= 500
    );
  }
}

/** Drops the request, whose URL and headers must not reach a log. */
export function convertAxiosError({response}: AxiosError): BackendError {
  return new BackendError(
    (response && readErrorCode(response)) ?? 'unreachable',
    response?.status,
    Number(response?.headers['retry-after']) || undefined,
  );
}
