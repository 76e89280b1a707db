import {SECONDS_PER_HOUR} from '../units';

/** The level changes in steps of up to 5%, so a shorter span gives no usable rate. */
const MIN_DRAIN_DURATION_S = 15 * 60;

interface BatteryReading {
  /** Seconds since the start of the activity. */
  t: number;
  levelPct: number;
}

export interface PhoneBattery {
  latest: BatteryReading;
  /** The first reading, or the last one at which the level had risen. */
  dischargeStart: BatteryReading;
}

export function updatePhoneBattery(
  battery: PhoneBattery | undefined,
  reading: BatteryReading,
): PhoneBattery {
  const isDischarging = battery && reading.levelPct <= battery.latest.levelPct;
  return {
    latest: reading,
    dischargeStart: isDischarging ? battery.dischargeStart : reading,
  };
}

export function getDrainPctPerHour({
  latest,
  dischargeStart,
}: PhoneBattery): number | undefined {
  const durationS = latest.t - dischargeStart.t;
  return durationS < MIN_DRAIN_DURATION_S
    ? undefined
    : ((dischargeStart.levelPct - latest.levelPct) * SECONDS_PER_HOUR) /
        durationS;
}
