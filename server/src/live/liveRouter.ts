import {type Request, type Response, Router} from 'express';
import {
  MAX_BATCH_POINT_COUNT,
  type PointBatch,
  pointBatchSchema,
  shareRequestSchema,
  type ShareResponse,
  shareSettingsSchema,
} from '../../../contract/live';
import {
  getAccount,
  limitByAccount,
  requireAccount,
} from '../accounts/authentication';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import type {RateLimit} from '../http/rateLimit';
import {PointNotifier} from './pointNotifier';
import {type ShareKey, ShareRepository} from './shareRepository';

const SHARES_PER_ACCOUNT: RateLimit = {
  name: 'sharesPerAccount',
  maxRequestCount: 30,
  windowS: 3600,
};
const SETTINGS_PER_ACCOUNT: RateLimit = {
  name: 'shareSettingsPerAccount',
  maxRequestCount: 120,
  windowS: 60,
};

function getShareKey(request: Request, response: Response): ShareKey {
  return {
    token: String(request.params.token),
    accountId: getAccount(response).id,
  };
}

/** yup would cast every point of an oversized batch before refusing it. */
function parseBatch({body}: Request): PointBatch {
  if (body?.points?.length > MAX_BATCH_POINT_COUNT) {
    const message = `points must have at most ${MAX_BATCH_POINT_COUNT} items`;
    throw new ApiError(400, 'invalidRequest', message);
  }
  return parseInput(pointBatchSchema, body);
}

/** Only creation needs the tier, so a subscription that lapses mid-ride ends no share. */
export function createLiveRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const shares = new ShareRepository(dependencies);
  const notifier = new PointNotifier(dependencies);
  const authenticate = requireAccount(dependencies);

  router.post(
    '/live',
    requireAccount(dependencies, 'liveTracking'),
    limitByAccount(dependencies, SHARES_PER_ACCOUNT),
    async (request, response) => {
      const token = await shares.createShare(
        getAccount(response).id,
        parseInput(shareRequestSchema, request.body),
      );
      response.json({
        token,
        url: `${dependencies.configuration.PUBLIC_URL}/l/${token}`,
      } satisfies ShareResponse);
    },
  );

  router.patch(
    '/live/:token',
    authenticate,
    limitByAccount(dependencies, SETTINGS_PER_ACCOUNT),
    async (request, response) => {
      await shares.updateSettings(
        getShareKey(request, response),
        parseInput(shareSettingsSchema, request.body),
      );
      response.status(204).end();
    },
  );

  router.post(
    '/live/:token/points',
    authenticate,
    async (request, response) => {
      const key = getShareKey(request, response);
      await shares.insertPoints(key, parseBatch(request));
      notifier.notifyViewers(key.token);
      response.status(204).end();
    },
  );

  router.delete('/live/:token', authenticate, async (request, response) => {
    await shares.deleteShare(getShareKey(request, response));
    response.status(204).end();
  });

  return router;
}
