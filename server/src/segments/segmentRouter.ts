import {type Response, Router} from 'express';
import {object, string} from 'yup';
import {positionSchema} from '../../../contract/geo';
import {
  type Segment,
  segmentChangesSchema,
  segmentDraftSchema,
  type SegmentListResponse,
} from '../../../contract/segments';
import {
  getAccount,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import type {RateLimit} from '../http/rateLimit';
import {importSegments} from './importSegments';
import {measureSegment} from './measureSegment';
import {SegmentRepository} from './segmentRepository';

const MAX_OWN_SEGMENT_COUNT = 1000;
const READS_PER_ACCOUNT: RateLimit = {
  name: 'segmentReadsPerAccount',
  maxRequestCount: 600,
  windowS: 600,
};
const WRITES_PER_ACCOUNT: RateLimit = {
  name: 'segmentWritesPerAccount',
  maxRequestCount: 60,
  windowS: 600,
};
/** Separate from the writes, so that imports cannot block unpublishing. */
const CHANGES_PER_ACCOUNT: RateLimit = {
  name: 'segmentChangesPerAccount',
  maxRequestCount: 600,
  windowS: 600,
};

// yup's uuid() would refuse the ids of imported segments, which have no version.
const pathSchema = object({
  id: string()
    .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    .required(),
});

function requireSegment(segment: Segment | undefined, id: string): Segment {
  if (segment === undefined) {
    throw new ApiError(
      404,
      'notFound',
      `The account created no segment with id ${id}`,
    );
  }
  return segment;
}

export function createSegmentRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  // An owner keeps control of their segments after the subscription has ended.
  const authenticate = requireAccount(dependencies);
  const requireTier = requireAccount(dependencies, 'liveSegments');
  const limitReads = limitByAccount(dependencies, READS_PER_ACCOUNT);
  const limitWrites = limitByAccount(dependencies, WRITES_PER_ACCOUNT);
  const limitChanges = limitByAccount(dependencies, CHANGES_PER_ACCOUNT);

  function getRepository(response: Response): SegmentRepository {
    return new SegmentRepository(
      dependencies.database,
      getAccount(response).id,
    );
  }

  router.get(
    '/segments',
    authenticate,
    limitReads,
    async (_request, response) => {
      response.json({
        segments: await getRepository(response).listAccountSegments(),
      } satisfies SegmentListResponse);
    },
  );

  router.get(
    '/segments/nearby',
    requireTier,
    limitReads,
    async ({query}, response) => {
      const position = parseInput(positionSchema, query);
      response.json(await getRepository(response).findNearbySegments(position));
    },
  );

  router.post(
    '/segments/imports',
    requireTier,
    limitWrites,
    async (_request, response) => {
      response.json(
        await importSegments(dependencies, getAccount(response).id),
      );
    },
  );

  router.post(
    '/segments',
    requireTier,
    limitWrites,
    async ({body}, response) => {
      const draft = measureSegment(parseInput(segmentDraftSchema, body));
      const segments = getRepository(response);
      if ((await segments.countOwnSegments()) >= MAX_OWN_SEGMENT_COUNT) {
        const message = `An account can have at most ${MAX_OWN_SEGMENT_COUNT} segments`;
        throw new ApiError(409, 'tooManySegments', message);
      }
      response.status(201).json(await segments.insertSegment(draft));
    },
  );

  router.patch(
    '/segments/:id',
    authenticate,
    limitChanges,
    async (request, response) => {
      const {id} = parseInput(pathSchema, request.params);
      const changes = parseInput(segmentChangesSchema, request.body);
      const segment = await getRepository(response).updateSegment(id, changes);
      response.json(requireSegment(segment, id));
    },
  );

  router.delete(
    '/segments/:id',
    authenticate,
    limitChanges,
    async (request, response) => {
      const {id} = parseInput(pathSchema, request.params);
      requireSegment(await getRepository(response).deleteSegment(id), id);
      response.status(204).end();
    },
  );

  return router;
}
