import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import {SHARE_LIFETIME_MS} from '../../../contract/live';
import {observeStore} from '../../core/observeStore';
import {
  selectAccountShares,
  selectCurrentActivityId,
  selectCurrentShare,
  selectShare,
  selectShareSetup,
} from '../../core/selectors/liveTracking';
import {updateShare} from '../../core/slices/liveTracking.slice';
import {selectPrivacyZones} from '../../core/slices/privacyZones.slice';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {getHiddenCircle} from '../../domain/privacyZones';
import type {ControllerContext} from '../controllerContext';
import type {OutgoingQueue} from '../outgoing/outgoingQueue';
import type {RecordingController} from '../recording/recordingController';
import {
  createPointHandler,
  createSettingsHandler,
  REVOCATION_HANDLER,
} from './liveHandlers';
import {LiveTrackingController} from './liveTrackingController';
import {PointSampler} from './pointSampler';
import {VisibilityTracker} from './visibilityTracker';

interface LiveContext extends ControllerContext {
  controller: LiveTrackingController;
  recorder: RecordingController;
  sampler: PointSampler;
  visibilityTracker: VisibilityTracker;
  logFailure(error: unknown): void;
}

function syncRecording(context: LiveContext): void {
  const {controller, device, logFailure, recorder, sampler, store} = context;
  recorder.subscribe((event, state) => {
    const share = selectShare(store.getState(), state.activity.id);
    if (share === undefined) {
      return;
    }
    if (event.type === 'opened' && event.isRecovered) {
      sampler.skipPoint(share, state);
    } else if (event.type === 'updated') {
      sampler.queuePointIfDue(share, state);
    } else if (event.type === 'closed') {
      if (event.outcome === 'saved' && share.isActive) {
        const expiresAtMs = device.clock.getTimeMs() + SHARE_LIFETIME_MS;
        store.dispatch(updateShare({token: share.token, expiresAtMs}));
      } else {
        controller.revokeShare(share).catch(logFailure);
      }
    }
  });
}

function syncVisibility({
  recorder,
  store,
  visibilityTracker,
}: LiveContext): void {
  recorder.subscribe((event, {activity}) => {
    const share = selectShare(store.getState(), activity.id);
    const isHidden = visibilityTracker.getVisibility().status !== 'visible';
    if (event.type === 'updated' && share && share.isHidden !== isHidden) {
      store.dispatch(updateShare({token: share.token, isHidden}));
    }
  });
}

function syncSetup({controller, logFailure, store}: LiveContext): void {
  observeStore(store, selectShareSetup, setup => {
    const share = selectCurrentShare(store.getState());
    if (share) {
      controller.changeShare(share, setup).catch(logFailure);
    }
  });
}

/** Returns a point time after every point that `share` has so far. */
function getTrackEndMs(
  {recorder, sampler, store}: LiveContext,
  share: LiveShare,
): number {
  if (share.activityId !== selectCurrentActivityId(store.getState())) {
    return Number.MAX_SAFE_INTEGER;
  }
  const state = recorder.getState();
  return state ? sampler.getNextTimeMs(state) : 0;
}

/** The server never learns a zone, so a new one withdraws everything sent before it. */
function syncPrivacyZones(context: LiveContext): void {
  const {controller, logFailure, store, visibilityTracker} = context;
  let circles = selectPrivacyZones(store.getState()).map(getHiddenCircle);
  observeStore(store, selectPrivacyZones, zones => {
    const previousCircles = circles;
    circles = zones.map(getHiddenCircle);
    const hasNewCircle =
      differenceWith(circles, previousCircles, isEqual).length > 0;
    if (hasNewCircle) {
      visibilityTracker.resetTotals();
    }
    for (const share of selectAccountShares(store.getState())) {
      const trackStartMs = hasNewCircle
        ? getTrackEndMs(context, share)
        : share.trackStartMs;
      controller.changeShare(share, {trackStartMs}).catch(logFailure);
    }
  });
}

export function startLiveTracking(
  context: ControllerContext,
  recorder: RecordingController,
  outgoing: OutgoingQueue,
): LiveTrackingController {
  const {logger} = context.device;
  const channels = {
    revocations: outgoing.openChannel(REVOCATION_HANDLER),
    settings: outgoing.openChannel(createSettingsHandler(context)),
    points: outgoing.openChannel(createPointHandler(context)),
  };
  // Its recorder listener must run before those that read it.
  const visibilityTracker = new VisibilityTracker(context, recorder);
  const liveContext: LiveContext = {
    ...context,
    controller: new LiveTrackingController(context, channels),
    recorder,
    sampler: new PointSampler(context, channels.points, visibilityTracker),
    visibilityTracker,
    logFailure: error =>
      logger.logError('Queueing a share change failed', error),
  };
  syncRecording(liveContext);
  syncVisibility(liveContext);
  syncSetup(liveContext);
  syncPrivacyZones(liveContext);
  return liveContext.controller;
}
