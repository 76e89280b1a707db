import max from 'lodash/max';
import type {Sample} from '../activity/activity';
import {addToAggregate, type Aggregate} from '../activity/aggregate';
import {getCarSpeedMs, type RadarCar} from './radar';
import type {GearPosition} from './sensorValues';

/** Totals of the sensor values that samples do not store. */
export interface SensorStatistics {
  /** Weighted by work, so that soft pedaling does not skew it. */
  leftBalancePct?: Aggregate;
  torqueNm?: Aggregate;
  frontShiftCount?: number;
  rearShiftCount?: number;
  passCount?: number;
  maxPassSpeedMs?: number;
}

export interface SensorTotals {
  activityStatistics: SensorStatistics;
  lapStatistics: SensorStatistics;
  lastLapStatistics?: SensorStatistics;
  /** The gears of the previous interval. */
  gears?: GearPosition;
}

interface SensorInterval {
  sample: Sample;
  durationS: number;
  leftBalancePct?: number;
  gears?: GearPosition;
  passedCars: readonly RadarCar[];
}

export const EMPTY_SENSOR_TOTALS: SensorTotals = {
  activityStatistics: {},
  lapStatistics: {},
};

/** Returns the mean crank torque: power ÷ angular velocity. Absent while coasting. */
export function getTorqueNm({powerW, cadence}: Sample): number | undefined {
  return powerW && cadence
    ? powerW / ((2 * Math.PI * cadence) / 60)
    : undefined;
}

/** A total stays absent until its sensor has reported. */
function addToTotal(
  total: number | undefined,
  amount: number | undefined,
): number | undefined {
  return amount === undefined ? total : (total ?? 0) + amount;
}

function countShifts(
  gear: number | undefined,
  previousGear: number | undefined,
): number | undefined {
  return gear && Math.abs(gear - (previousGear ?? gear));
}

function addToStatistics(
  statistics: SensorStatistics,
  interval: SensorInterval,
  previousGears: GearPosition | undefined,
): SensorStatistics {
  const {sample, durationS, gears, passedCars} = interval;
  const workJ = (sample.powerW ?? 0) * durationS;
  const passSpeedsMs = passedCars.map(car =>
    getCarSpeedMs(car, sample.speedMs),
  );
  return {
    leftBalancePct: addToAggregate(
      statistics.leftBalancePct,
      interval.leftBalancePct,
      workJ,
    ),
    torqueNm: addToAggregate(
      statistics.torqueNm,
      getTorqueNm(sample),
      durationS,
    ),
    frontShiftCount: addToTotal(
      statistics.frontShiftCount,
      countShifts(gears?.frontGear, previousGears?.frontGear),
    ),
    rearShiftCount: addToTotal(
      statistics.rearShiftCount,
      countShifts(gears?.rearGear, previousGears?.rearGear),
    ),
    passCount: addToTotal(statistics.passCount, sample.passedCarCount),
    maxPassSpeedMs: max([statistics.maxPassSpeedMs, ...passSpeedsMs]),
  };
}

export function addSensorInterval(
  totals: SensorTotals,
  interval: SensorInterval,
): SensorTotals {
  const {activityStatistics, lapStatistics, gears} = totals;
  return {
    ...totals,
    activityStatistics: addToStatistics(activityStatistics, interval, gears),
    lapStatistics: addToStatistics(lapStatistics, interval, gears),
    gears: interval.gears,
  };
}

export function completeSensorLap(totals: SensorTotals): SensorTotals {
  return {
    ...totals,
    lapStatistics: {},
    lastLapStatistics: totals.lapStatistics,
  };
}
