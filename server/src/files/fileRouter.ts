import {pipeline} from 'node:stream/promises';
import {type Request, type Response, Router} from 'express';
import findKey from 'lodash/findKey';
import {object} from 'yup';
import {
  activityIdSchema,
  FILE_CONTENT_TYPES,
  fileDetailsSchema,
  type FileListResponse,
} from '../../../contract/files';
import {
  getAccount,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {getFileContent, readFileBody} from '../http/fileBody';
import {parseInput} from '../http/parseInput';
import type {RateLimit} from '../http/rateLimit';
import {type FileKey, FileRepository} from './fileRepository';

const FILE_PATH = '/activities/:id/file';
const UPLOADS_PER_ACCOUNT: RateLimit = {
  name: 'uploadsPerAccount',
  maxRequestCount: 300,
  windowS: 600,
};

const pathSchema = object({id: activityIdSchema});

function getFileKey(request: Request, response: Response): FileKey {
  return {
    accountId: getAccount(response).id,
    activityId: parseInput(pathSchema, request.params).id,
  };
}

/** Any other type is served as plain bytes, so that no browser renders an upload. */
function getContentType(request: Request): string {
  return (
    request.is(Object.values(FILE_CONTENT_TYPES)) || 'application/octet-stream'
  );
}

function createNotFoundError({activityId}: FileKey): ApiError {
  return new ApiError(404, 'notFound', `Activity ${activityId} has no file`);
}

export function createFileRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const files = new FileRepository(dependencies.database);
  const authenticate = requireAccount(dependencies);

  router.get('/activities', authenticate, async (_request, response) => {
    response.json({
      files: await files.listFiles(getAccount(response).id),
    } satisfies FileListResponse);
  });

  router.put(
    FILE_PATH,
    authenticate,
    limitByAccount(dependencies, UPLOADS_PER_ACCOUNT),
    readFileBody,
    async (request, response) => {
      response.json(
        await files.saveFile(getFileKey(request, response), {
          content: getFileContent(request),
          contentType: getContentType(request),
          details: parseInput(fileDetailsSchema, request.query),
        }),
      );
    },
  );

  router.get(FILE_PATH, authenticate, async (request, response) => {
    const key = getFileKey(request, response);
    const file = await files.openFile(key);
    if (file === undefined) {
      throw createNotFoundError(key);
    }
    const extension = findKey(
      FILE_CONTENT_TYPES,
      type => type === file.contentType,
    );
    response
      .attachment(`${file.activityId}.${extension ?? 'bin'}`)
      .type(file.contentType)
      .set('Content-Length', String(file.sizeBytes));
    await pipeline(file.chunks, response);
  });

  router.delete(FILE_PATH, authenticate, async (request, response) => {
    const key = getFileKey(request, response);
    if (!(await files.deleteFile(key))) {
      throw createNotFoundError(key);
    }
    response.status(204).end();
  });

  return router;
}
