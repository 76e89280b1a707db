import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import type {ErrorResponse} from '../../../contract/errors';
import {ApiError, PayloadTooLargeError} from './apiError';

/** PostgreSQL's errors for U+0000 in a text value and in a jsonb value. */
const NULL_CHARACTER_CODES = ['22021', '22P05'];

/** Express, its body parsers and pg add these properties to their errors. */
interface HttpError extends Error {
  code?: string;
  status?: number;
  expose?: boolean;
  limit?: number;
}

function convertClientError(error: HttpError): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 413 && error.limit) {
    return new PayloadTooLargeError(error.limit);
  }
  if (error.status && (error.expose || error.name === 'URIError')) {
    return new ApiError(error.status, 'invalidRequest', error.message);
  }
  if (NULL_CHARACTER_CODES.some(code => code === error.code)) {
    return new ApiError(400, 'invalidRequest', 'Text must not contain U+0000');
  }
  return undefined;
}

export function rejectUnknownRoute(): never {
  throw new ApiError(404, 'notFound', 'No route matches the method and path');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const apiError = convertClientError(error);
    if (apiError === undefined || apiError.status === 502) {
      logger.error({err: error, route: request.route?.path}, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const {status, code, message, headers} =
      apiError ?? new ApiError(500, 'internal', 'Internal server error');
    const body: ErrorResponse = {error: {code, message}};
    response
      .status(status)
      .set({...headers, 'Cache-Control': 'no-store'})
      .type('json')
      .json(body);
  };
}
