import type {Sport} from '../sport';
import type {TimedFix} from './fix';
import {
  getCurrentFix,
  type GpsOdometer,
  updateGpsOdometer,
} from './gpsOdometer';
import type {Readings} from './readings';

/** How the athlete moved since the previous second. */
export interface Motion {
  odometer: GpsOdometer;
  addedDistanceM: number;
  /** Absent without a current measurement, which is not the same as 0. */
  speedMs?: number;
  fix?: TimedFix;
  /** False while `speedMs` and `fix` are held over from an earlier second. */
  isMeasured: boolean;
}

export function measureMotion(
  previousOdometer: GpsOdometer,
  readings: Readings,
  sport: Sport,
): Motion {
  const {odometer, addedDistanceM} = updateGpsOdometer(
    previousOdometer,
    readings.fix,
    sport,
  );
  const fix = getCurrentFix(odometer, readings.t);
  return {
    odometer,
    addedDistanceM,
    fix,
    speedMs: fix && odometer.speedMs,
    isMeasured: fix !== undefined && fix.timeS === readings.fix?.timeS,
  };
}
