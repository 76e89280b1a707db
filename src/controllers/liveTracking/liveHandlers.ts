import clamp from 'lodash/clamp';
import {
  type LivePoint,
  MAX_BATCH_POINT_COUNT,
  type PointBatch,
  SHARE_LIFETIME_MS,
  type ShareSettings,
} from '../../../contract/live';
import {selectShare} from '../../core/selectors/liveTracking';
import {removeShare} from '../../core/slices/liveTracking.slice';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {
  encodeSharedRoute,
  redactPoint,
} from '../../domain/liveTracking/sharedData';
import type {BackendRequest} from '../../services/backendClient';
import type {BackendError} from '../../services/backendError';
import type {ControllerContext} from '../controllerContext';
import type {OutgoingHandler} from '../outgoing/outgoingHandler';

export const LIVE_ITEM_KINDS = {
  point: 'livePoint',
  settings: 'liveSettings',
  revocation: 'liveRevocation',
} as const;

/** One request answers this many queued changes. */
const MAX_SETTINGS_BATCH_SIZE = 100;

export interface QueuedPoint {
  point: LivePoint;
  queuedAtMs: number;
}

function handleRejection(
  {device, store}: ControllerContext,
  activityId: string,
  error: BackendError,
): void {
  const share = selectShare(store.getState(), activityId);
  if (error.code !== 'notFound') {
    device.logger.logError('The server refused a live tracking update', error);
  } else if (share) {
    store.dispatch(removeShare(share.token));
  }
}

/** Redacts again when sending, because fields and zones can change while points wait. */
export function createPointHandler(
  context: ControllerContext,
): OutgoingHandler<QueuedPoint> {
  const {device, store} = context;
  return {
    kind: LIVE_ITEM_KINDS.point,
    maxBatchSize: MAX_BATCH_POINT_COUNT,
    async sendBatch({activityId, payloads, sendRequest}) {
      const share = selectShare(store.getState(), activityId);
      if (!share?.isActive) {
        return;
      }
      const zones = selectPrivacyZones(store.getState());
      const {queuedAtMs} = payloads[payloads.length - 1];
      const data: PointBatch = {
        points: payloads.map(({point}) =>
          redactPoint(point, share.fields, zones),
        ),
        ageMs: clamp(
          device.clock.getTimeMs() - queuedAtMs,
          0,
          SHARE_LIFETIME_MS,
        ),
      };
      await sendRequest({
        method: 'POST',
        url: `/live/${share.token}/points`,
        data,
      });
    },
    onRejected: ({activityId}, error) =>
      handleRejection(context, activityId, error),
  };
}

async function loadSettings(
  {repositories, store}: ControllerContext,
  {fields, isActive, routeId, sport, trackStartMs, units}: LiveShare,
): Promise<ShareSettings> {
  const route =
    isActive && routeId && fields.includes('route')
      ? await repositories.routes.findRoute(routeId)
      : undefined;
  const zones = selectPrivacyZones(store.getState());
  return {
    fields,
    isActive,
    sport,
    trackStartMs,
    units,
    route: route ? encodeSharedRoute(route.points, zones) : [],
  };
}

/** Sends the current settings of the activity's share, if it has one. */
export async function sendSettings(
  context: ControllerContext,
  activityId: string,
  sendRequest: (request: BackendRequest) => Promise<unknown>,
): Promise<void> {
  const share = selectShare(context.store.getState(), activityId);
  if (share) {
    const data = await loadSettings(context, share);
    await sendRequest({method: 'PATCH', url: `/live/${share.token}`, data});
  }
}

/** An item only marks the share as changed; the request carries its current settings. */
export function createSettingsHandler(
  context: ControllerContext,
): OutgoingHandler<null> {
  return {
    kind: LIVE_ITEM_KINDS.settings,
    isUrgent: true,
    maxBatchSize: MAX_SETTINGS_BATCH_SIZE,
    sendBatch: ({activityId, sendRequest}) =>
      sendSettings(context, activityId, sendRequest),
    onRejected: ({activityId}, error) =>
      handleRejection(context, activityId, error),
  };
}

export function createRevocationRequest(token: string): BackendRequest {
  return {method: 'DELETE', url: `/live/${token}`};
}

export const REVOCATION_HANDLER: OutgoingHandler<string> = {
  kind: LIVE_ITEM_KINDS.revocation,
  isUrgent: true,
  sendBatch: ({payloads: [token], sendRequest}) =>
    sendRequest(createRevocationRequest(token)),
};
