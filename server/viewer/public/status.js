/** @import {ViewerUpdate} from '../../../contract/live' */

/** @typedef {{update?: ViewerUpdate, receivedAtMs: number, isLost: boolean}} Connection */

const SIGNAL_TIMEOUT_S = 30;
/** Two point intervals, so that the text stays the same while points arrive. */
const MIN_DISPLAYED_AGE_S = 10;

const STATE_TEXTS = {
  loading: {title: 'Connecting', message: ''},
  disconnected: {
    title: 'Reconnecting',
    message: 'This page has lost its connection. It will catch up by itself.',
  },
  stopped: {
    title: 'Sharing is off',
    message: 'This page updates if it is switched back on.',
  },
  waiting: {
    title: 'Waiting for the start',
    message: 'Keep this page open. It updates by itself.',
  },
  live: {title: 'Live', message: ''},
  paused: {
    title: 'Paused',
    message: 'Taking a break. The phone is still connected.',
  },
  signalLost: {
    title: 'Signal lost',
    message: 'The phone may be out of range. This is the last update it sent.',
  },
  finished: {title: 'Finished', message: ''},
};

/** @param {number} ageS */
function formatAge(ageS) {
  const minutes = Math.floor(ageS / 60);
  if (minutes === 0) {
    return ageS < MIN_DISPLAYED_AGE_S ? 'just now' : `${ageS} s ago`;
  }
  return minutes < 60
    ? `${minutes} min ago`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min ago`;
}

/** @type {(update: ViewerUpdate | undefined, ageS: number) => keyof typeof STATE_TEXTS} */
function getShareState(update, ageS) {
  if (update === undefined) {
    return 'loading';
  }
  if (!update.isActive) {
    return 'stopped';
  }
  const status = update.latestPoint?.status;
  if (status === undefined) {
    return 'waiting';
  }
  if (status !== 'finished' && ageS >= SIGNAL_TIMEOUT_S) {
    return 'signalLost';
  }
  return status === 'recording' ? 'live' : status;
}

/**
 * @param {Connection} connection
 * @param {number} timeMs Only its difference from `receivedAtMs` is used, so a wrong clock has no effect.
 * @returns {{state: keyof typeof STATE_TEXTS, title: string, message: string, age: string}}
 */
export function describeStatus({update, receivedAtMs, isLost}, timeMs) {
  const point = update?.latestPoint;
  const ageMs = (point?.ageMs ?? 0) + timeMs - receivedAtMs;
  const ageS = Math.max(0, Math.floor(ageMs / 1000));
  const state = isLost ? 'disconnected' : getShareState(update, ageS);
  const isPositionMissing =
    state === 'live' &&
    update?.fields.includes('position') &&
    update.sport !== 'indoorRide' &&
    point?.lat === undefined;
  return {
    state,
    ...STATE_TEXTS[state],
    ...(isPositionMissing && {
      message: 'No current position. The phone is still connected.',
    }),
    age: point ? `Updated ${formatAge(ageS)}` : '',
  };
}
