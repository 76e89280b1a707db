import type {Fix} from './fix';

const MAX_REFERENCE_ACCURACY_M = 15;
const MIN_TOLERANCE_MS = 1.5;
const RELATIVE_TOLERANCE = 0.3;
/** GPS speed lags by a few seconds, so a shorter disagreement is normal. */
const TRUST_CHANGE_DELAY_S = 5;
/** The total includes the revolutions of packets that were lost for up to this long. */
const MAX_PACKET_GAP_S = 5;
/** The first revolutions after a stop come with a speed near 0. */
const MAX_START_M = 10;

/** The speed from a wheel sensor, a footpod or a trainer, or from power. */
export interface SpeedReading {
  speedMs: number;
  /** Cumulative, from a sensor that counts revolutions. */
  totalDistanceM?: number;
}

interface SensorTrust {
  isTrusted: boolean;
  /** The seconds for which GPS has contradicted `isTrusted`. */
  contradictionS: number;
}

export interface SensorOdometer {
  trust: SensorTrust;
  /** GPS distance minus counted distance, since the two sources last agreed. */
  gpsLeadM: number;
  /** The `totalDistanceM` of the previous second's reading. */
  totalDistanceM?: number;
}

type SpeedComparison = 'agrees' | 'disagrees' | 'unknown';

export const INITIAL_SENSOR_ODOMETER: SensorOdometer = {
  trust: {isTrusted: true, contradictionS: 0},
  gpsLeadM: 0,
};

/** A poor fix proves nothing, and neither does agreement at a standstill. */
export function compareSpeeds(
  reading: SpeedReading,
  {fix, speedMs}: {fix?: Fix; speedMs?: number},
): SpeedComparison {
  if (
    !fix ||
    fix.accuracyM > MAX_REFERENCE_ACCURACY_M ||
    speedMs === undefined
  ) {
    return 'unknown';
  }
  const toleranceMs = Math.max(MIN_TOLERANCE_MS, RELATIVE_TOLERANCE * speedMs);
  if (Math.abs(reading.speedMs - speedMs) > toleranceMs) {
    return 'disagrees';
  }
  return speedMs > MIN_TOLERANCE_MS ? 'agrees' : 'unknown';
}

export function updateSensorTrust(
  {isTrusted, contradictionS}: SensorTrust,
  comparison: SpeedComparison,
): SensorTrust {
  if (comparison !== (isTrusted ? 'disagrees' : 'agrees')) {
    return {isTrusted, contradictionS: 0};
  }
  return contradictionS + 1 < TRUST_CHANGE_DELAY_S
    ? {isTrusted, contradictionS: contradictionS + 1}
    : {isTrusted: !isTrusted, contradictionS: 0};
}

/** Falls back on speed × time if the total is absent or has jumped, as for another sensor. */
export function measureSensorStepM(
  previous: SensorOdometer,
  {speedMs, totalDistanceM}: SpeedReading,
  durationS: number,
): number {
  if (totalDistanceM === undefined || previous.totalDistanceM === undefined) {
    return speedMs * durationS;
  }
  const stepM = totalDistanceM - previous.totalDistanceM;
  const isContinuous =
    stepM >= 0 &&
    stepM <= speedMs * (durationS + MAX_PACKET_GAP_S) + MAX_START_M;
  return isContinuous ? stepM : speedMs * durationS;
}
