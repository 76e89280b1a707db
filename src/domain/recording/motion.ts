import type {Sport} from '../sport';
import type {TimedFix} from './fix';
import {
  getCurrentFix,
  type GpsOdometer,
  updateGpsOdometer,
} from './gpsOdometer';
import type {Readings, SensorReadings} from './readings';
import {
  compareSpeeds,
  measureSensorStepM,
  type SensorOdometer,
  type SpeedReading,
  updateSensorTrust,
} from './sensorOdometer';

/** A smaller lead of GPS over the sensor can be position error. */
const MIN_MISSED_DISTANCE_M = 50;

interface Odometers {
  odometer: GpsOdometer;
  sensorOdometer: SensorOdometer;
}

/** How the athlete moved since the previous second. */
export interface Motion extends Odometers {
  addedDistanceM: number;
  /** Absent without a current measurement, which is not the same as 0. */
  speedMs?: number;
  fix?: TimedFix;
  /** False while `speedMs` is held over, or its distance is not yet counted. */
  isMeasured: boolean;
}

type GpsMotion = Omit<Motion, 'sensorOdometer'>;

/** Prefers a source that moves: indoors, a wheel may stand still under a pedaling rider. */
function selectSpeedReading(
  sensors: SensorReadings,
  sport: Sport,
): SpeedReading | undefined {
  const wheel = {
    speedMs: sensors.wheelSpeedMs,
    totalDistanceM: sensors.wheelDistanceM,
  };
  const candidatesBySport: Record<Sport, Partial<SpeedReading>[]> = {
    ride: [wheel],
    run: [{speedMs: sensors.footpodSpeedMs}],
    indoorRide: [
      {speedMs: sensors.trainerSpeedMs},
      wheel,
      {speedMs: sensors.virtualSpeedMs},
    ],
  };
  const readings = candidatesBySport[sport].filter(
    (candidate): candidate is SpeedReading => candidate.speedMs !== undefined,
  );
  return readings.find(({speedMs}) => speedMs > 0) ?? readings.at(0);
}

function measureGpsMotion(
  previousOdometer: GpsOdometer,
  readings: Readings,
  sport: Sport,
): GpsMotion {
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

/** Adds what the sensor missed before the switch, and omits what it has already counted. */
function followGps(gps: GpsMotion, {trust, gpsLeadM}: SensorOdometer): Motion {
  const uncountedM = gpsLeadM + gps.addedDistanceM;
  return {
    ...gps,
    addedDistanceM: Math.max(0, uncountedM),
    sensorOdometer: {
      trust,
      gpsLeadM: gps.isMeasured ? 0 : Math.min(0, uncountedM),
    },
  };
}

/** Uses the speed sensor of `sport` while it is present and trusted, and otherwise GPS. */
export function measureMotion(
  previous: Odometers & {t: number},
  readings: Readings,
  sport: Sport,
): Motion {
  const gps = measureGpsMotion(previous.odometer, readings, sport);
  const reading = selectSpeedReading(readings.sensors, sport);
  const comparison =
    reading && gps.isMeasured ? compareSpeeds(reading, gps) : 'unknown';
  const {sensorOdometer} = previous;
  const trust = updateSensorTrust(sensorOdometer.trust, comparison);
  if (reading === undefined || !trust.isTrusted) {
    return followGps(gps, {...sensorOdometer, trust});
  }

  const durationS = readings.t - previous.t;
  const stepM = measureSensorStepM(sensorOdometer, reading, durationS);
  const isMismatch = comparison === 'disagrees';
  const isSynchronized = gps.isMeasured && stepM > 0 && !isMismatch;
  const leadM = sensorOdometer.gpsLeadM + gps.addedDistanceM - stepM;
  const gpsLeadM = isSynchronized ? 0 : leadM;
  // After a suspension or a restart, only GPS knows the distance in between.
  const hasMissedDistance =
    isSynchronized &&
    leadM > MIN_MISSED_DISTANCE_M &&
    getCurrentFix(previous.odometer, readings.t) === undefined;
  // A slipped magnet must not auto-pause the ride before GPS has taken over.
  const isStopMismatch = isMismatch && reading.speedMs === 0;
  return {
    ...gps,
    sensorOdometer: {trust, gpsLeadM, totalDistanceM: reading.totalDistanceM},
    addedDistanceM: hasMissedDistance ? stepM + leadM : stepM,
    speedMs: isStopMismatch ? gps.speedMs : reading.speedMs,
    isMeasured: !isStopMismatch,
  };
}
