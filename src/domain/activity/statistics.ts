import type {Sample, Summary} from './activity';
import {addToAggregate, type Aggregate, getAverage} from './aggregate';

/** A sample with the values that depend on the samples before it. */
export interface Interval {
  sample: Sample;
  durationS: number;
  distanceM: number;
  /** On a run: the distance on level ground that costs the same energy. */
  levelDistanceM?: number;
  /** Filtered: ascent if positive, descent if negative. */
  eleChangeM: number;
  calories: number;
  smoothedEleM?: number;
  gradePct?: number;
  /** The 30 s average of power. */
  rollingPowerW?: number;
  hrZoneIndex?: number;
  powerZoneIndex?: number;
}

/** Seconds by zone index. A zone that was never entered is absent. */
export type ZoneDurations = Partial<Record<number, number>>;

/** Constant-size totals over a run of intervals: an activity, a lap or a split. */
export interface Statistics {
  movingS: number;
  distanceM: number;
  levelDistanceM: number;
  ascentM: number;
  descentM: number;
  calories: number;
  speedMs?: Aggregate;
  eleM?: Aggregate;
  gradePct?: Aggregate;
  hr?: Aggregate;
  cadence?: Aggregate;
  powerW?: Aggregate;
  estPowerW?: Aggregate;
  /** The fourth power of `Interval.rollingPowerW`. */
  quarticPower?: Aggregate;
  hrZoneS: ZoneDurations;
  powerZoneS: ZoneDurations;
}

export const EMPTY_STATISTICS: Statistics = {
  movingS: 0,
  distanceM: 0,
  levelDistanceM: 0,
  ascentM: 0,
  descentM: 0,
  calories: 0,
  hrZoneS: {},
  powerZoneS: {},
};

export function addZoneTime(
  zoneS: ZoneDurations,
  zoneIndex: number | undefined,
  durationS: number,
): ZoneDurations {
  return zoneIndex === undefined
    ? zoneS
    : {...zoneS, [zoneIndex]: (zoneS[zoneIndex] ?? 0) + durationS};
}

export function addInterval(
  statistics: Statistics,
  interval: Interval,
): Statistics {
  const {sample, durationS, eleChangeM, rollingPowerW} = interval;
  // Average cadence excludes coasting; average power includes it.
  const cadence = sample.cadence === 0 ? undefined : sample.cadence;
  const quarticPower = rollingPowerW && rollingPowerW ** 4;
  return {
    movingS: statistics.movingS + durationS,
    distanceM: statistics.distanceM + interval.distanceM,
    levelDistanceM:
      statistics.levelDistanceM +
      (interval.levelDistanceM ?? interval.distanceM),
    ascentM: statistics.ascentM + Math.max(0, eleChangeM),
    descentM: statistics.descentM + Math.max(0, -eleChangeM),
    calories: statistics.calories + interval.calories,
    speedMs: addToAggregate(statistics.speedMs, sample.speedMs, durationS),
    eleM: addToAggregate(statistics.eleM, interval.smoothedEleM, durationS),
    gradePct: addToAggregate(statistics.gradePct, interval.gradePct, durationS),
    hr: addToAggregate(statistics.hr, sample.hr, durationS),
    cadence: addToAggregate(statistics.cadence, cadence, durationS),
    powerW: addToAggregate(statistics.powerW, sample.powerW, durationS),
    estPowerW: addToAggregate(
      statistics.estPowerW,
      sample.estPowerW,
      durationS,
    ),
    quarticPower: addToAggregate(
      statistics.quarticPower,
      quarticPower,
      durationS,
    ),
    hrZoneS: addZoneTime(statistics.hrZoneS, interval.hrZoneIndex, durationS),
    powerZoneS: addZoneTime(
      statistics.powerZoneS,
      interval.powerZoneIndex,
      durationS,
    ),
  };
}

/** Absent if no speed source ever reported, as on a trainer without sensors. */
export function getAverageSpeedMs(statistics: Statistics): number | undefined {
  const {distanceM, movingS, speedMs} = statistics;
  const hasSource = speedMs !== undefined || distanceM > 0;
  return hasSource && movingS > 0 ? distanceM / movingS : undefined;
}

export function getWeightedPowerW(
  statistics: Pick<Statistics, 'quarticPower'>,
): number | undefined {
  const average = getAverage(statistics.quarticPower);
  return average && average ** 0.25;
}

export function summarizeStatistics(statistics: Statistics): Summary {
  const {eleM, hr, cadence, powerW} = statistics;
  return {
    movingS: statistics.movingS,
    distanceM: statistics.distanceM,
    calories: Math.round(statistics.calories),
    ascentM: eleM && statistics.ascentM,
    descentM: eleM && statistics.descentM,
    minEleM: eleM?.min,
    maxEleM: eleM?.max,
    avgSpeedMs: getAverageSpeedMs(statistics),
    maxSpeedMs: statistics.speedMs?.max,
    avgHr: getAverage(hr),
    maxHr: hr?.max,
    avgCadence: getAverage(cadence),
    maxCadence: cadence?.max,
    avgPowerW: getAverage(powerW),
    maxPowerW: powerW?.max,
    weightedPowerW: getWeightedPowerW(statistics),
    powerS: powerW?.durationS,
    avgEstPowerW: getAverage(statistics.estPowerW),
  };
}
