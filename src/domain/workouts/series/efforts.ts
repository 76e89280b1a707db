import mapValues from 'lodash/mapValues';
import type {Effort, StepMode, TargetType} from '../workout';

type EffortRow = [low: number, high: number, mode?: StepMode];

function defineEfforts<Name extends string>(
  target: TargetType,
  rows: Record<Name, EffortRow>,
): Record<Name, Effort> {
  return mapValues(rows, ([low, high, mode = 'steady']: EffortRow) => ({
    target,
    low,
    high,
    mode,
  }));
}

/** Percent of FTP. */
export const POWER = defineEfforts('power', {
  warmup: [45, 60, 'rampUp'],
  cooldown: [40, 55, 'rampDown'],
  recovery: [45, 55],
  endurance: [60, 72],
  upperEndurance: [70, 76],
  tempo: [76, 86],
  sweetSpot: [88, 93],
  sweetSpotRamp: [84, 96, 'rampUp'],
  under: [88, 94],
  longThreshold: [95, 100],
  threshold: [95, 105],
  thresholdRamp: [90, 110, 'rampUp'],
  over: [103, 109],
  longVo2Max: [106, 112],
  vo2Max: [110, 120],
  fadingVo2Max: [105, 125, 'rampDown'],
  shortVo2Max: [115, 125],
  longAnaerobic: [122, 132],
  anaerobic: [130, 145],
  shortAnaerobic: [140, 160],
  freeThreshold: [98, 102, 'free'],
  freeOverThreshold: [102, 108, 'free'],
  freeVo2Max: [108, 114, 'free'],
  sprint: [170, 230, 'free'],
});

/** Percent of maximum heart rate on a bike. */
export const RIDE_HR = defineEfforts('hr', {
  recovery: [50, 65],
  endurance: [64, 74],
  upperEndurance: [71, 77],
  tempo: [75, 82],
  sweetSpot: [82, 86],
  threshold: [86, 91],
  over: [89, 93],
  vo2Max: [90, 96],
  // Heart rate lags by a minute or more, so short and all-out efforts go by feel.
  freeThreshold: [89, 95, 'free'],
  freeMaximum: [94, 100, 'free'],
});

/** Percent of threshold speed. */
export const PACE = defineEfforts('pace', {
  walk: [40, 55, 'free'],
  recovery: [62, 75],
  easy: [74, 84],
  steady: [84, 90],
  marathon: [90, 94],
  halfMarathon: [95, 98],
  threshold: [98, 102],
  tenKilometer: [101, 105],
  fiveKilometer: [105, 109],
  mile: [112, 118],
  progression: [78, 100, 'rampUp'],
  stride: [112, 128, 'free'],
  // Pace says little on a slope, so hills go by feel.
  longHill: [100, 110, 'free'],
  shortHill: [110, 120, 'free'],
  hillSprint: [120, 140, 'free'],
});

/** Percent of maximum heart rate on a run. */
export const RUN_HR = defineEfforts('hr', {
  recovery: [55, 70],
  easy: [64, 75],
  steady: [75, 82],
  tempo: [82, 87],
  threshold: [87, 91],
  vo2Max: [90, 96],
  freeMaximum: [94, 100, 'free'],
});
