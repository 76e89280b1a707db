import {setRouteMode} from '../../src/core/slices/guidance.slice';
import type {Activity} from '../../src/domain/activity/activity';
import {hasPosition} from '../../src/domain/geo/point';
import type {RouteDraft} from '../../src/domain/routes/analyzeRoute';
import type {Sport} from '../../src/domain/sport';
import {followRoute} from '../simulators/followRoute';
import {launchPhone, type SimulatedPhone} from '../simulators/simulatedPhone';
import type {ReplayRow} from './parseReplayRows';
import {type NavigationReport, observeNavigation} from './replayNavigation';
import {pairReplaySensors} from './replaySensors';

/** A longer jump in `t` is a manual pause. */
const MAX_ROW_INTERVAL_S = 5;
const ACCURACY_M = 5;

interface ReplayOptions {
  sport: Sport;
  weightKg: number;
  isAutoPauseEnabled: boolean;
  /** Replays as a subscriber without a power meter. */
  isPowerEstimated?: boolean;
  route?: RouteDraft;
}

interface Replay {
  activity: Activity;
  phone: SimulatedPhone;
  /** Present with the option `route`. */
  navigation?: NavigationReport;
}

function emitFix({device}: SimulatedPhone, row: ReplayRow): void {
  if (hasPosition(row)) {
    const {lat, lon, ele, speedMs} = row;
    // Like iOS, a recording can mark an unknown speed as negative.
    const isSpeedKnown = speedMs !== undefined && speedMs >= 0;
    device.location.emitFix({
      lat,
      lon,
      ele,
      speedMs: isSpeedKnown ? speedMs : undefined,
      accuracyM: ACCURACY_M,
    });
  }
}

function skipPause({device, runtime}: SimulatedPhone, durationS: number): void {
  runtime.recorder.pauseRecording();
  device.clock.areTimersStalled = true;
  device.clock.advanceTime(durationS * 1000);
  device.clock.areTimersStalled = false;
  runtime.recorder.resumeRecording();
}

/** Feeds `rows` through the fakes into the real controllers and saves the activity. */
export async function replayRecording(
  rows: ReplayRow[],
  {sport, weightKg, isAutoPauseEnabled, isPowerEstimated, route}: ReplayOptions,
): Promise<Replay> {
  const isRouteMode = sport === 'indoorRide' && route !== undefined;
  const phone = await launchPhone({
    profile: {weightKg},
    settings: {isAutoPauseEnabled},
    tier: isPowerEstimated || isRouteMode ? 'tier2' : 'free',
  });
  phone.rider.hasSignal = false;
  const sendPackets = await pairReplaySensors(phone, {
    sport,
    hasPowerMeter: !isPowerEstimated,
  });
  phone.runtime.recorder.startRecording(sport);
  phone.device.appState.setInForeground(false);
  if (route) {
    phone.runtime.store.dispatch(setRouteMode(isRouteMode));
    await followRoute(phone.runtime, route);
  }

  let previousT = rows[0].t - 1;
  const createReport = observeNavigation(phone, previousT);
  for (const row of rows) {
    const intervalS = row.t - previousT;
    if (intervalS > MAX_ROW_INTERVAL_S) {
      skipPause(phone, intervalS - 1);
    } else {
      await phone.advanceTime(intervalS - 1);
    }
    const unsubscribe = phone.ticks.subscribe(() => {
      emitFix(phone, row);
      sendPackets(row);
    });
    await phone.advanceTime(Math.min(intervalS, 1));
    unsubscribe();
    previousT = row.t;
  }
  const activity = await phone.saveActivity();
  // Save starts both on real timers, which would keep the process alive after the replay.
  await phone.runtime.activities.completeAnalyses();
  await phone.runtime.effortFinder.updateEfforts();
  return {activity, phone, navigation: route && createReport()};
}
