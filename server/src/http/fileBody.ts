import express, {type NextFunction, type Request, type Response} from 'express';
import {MAX_FILE_SIZE_BYTES} from '../../../contract/files';
import {ApiError, PayloadTooLargeError} from './apiError';

const parseRawBody = express.raw({
  type: () => true,
  limit: MAX_FILE_SIZE_BYTES,
});

/** The parser alone would refuse an oversized file only after all of it has arrived. */
export function readFileBody(
  request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (Number(request.get('Content-Length')) > MAX_FILE_SIZE_BYTES) {
    throw new PayloadTooLargeError(MAX_FILE_SIZE_BYTES);
  }
  parseRawBody(request, response, next);
}

/** Call only after `readFileBody`. */
export function getFileContent({body}: Request): Buffer {
  if (!Buffer.isBuffer(body) || body.length === 0) {
    throw new ApiError(
      400,
      'invalidRequest',
      'The body must be an activity file',
    );
  }
  return body;
}
