import {POWER, RIDE_HR} from '../series/efforts';
import {
  defineContinuous,
  defineFastFinish,
  defineIntervals,
  defineShortIntervals,
  defineStages,
} from '../series/patterns';
import type {Family} from '../series/series';
import {
  EASY_HR_RIDE,
  EASY_POWER_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const ENDURANCE_RIDES: Family = {
  sport: 'ride',
  goal: 'endurance',
  series: [
    defineIntervals({
      key: 'aerobicBlocks',
      idPattern: 'aerobic-blocks-*',
      template: EASY_POWER_RIDE,
      work: POWER.upperEndurance,
      rows: [
        [3, 10, 3],
        [4, 10, 3],
        [3, 15, 3],
        [2, 25, 5],
        [3, 20, 5],
        [4, 20, 5],
        [3, 30, 5],
        [4, 30, 5],
      ],
    }),
    defineContinuous({
      key: 'endurance',
      idPattern: 'endurance-*',
      template: EASY_POWER_RIDE,
      work: POWER.endurance,
      totalsMin: [
        30, 45, 60, 75, 90, 105, 120, 135, 150, 165, 180, 195, 210, 240, 270,
        300,
      ],
    }),
    defineFastFinish({
      key: 'enduranceWithTempoFinish',
      idPattern: 'endurance-with-tempo-finish-*',
      template: EASY_POWER_RIDE,
      work: POWER.endurance,
      finish: POWER.tempo,
      rows: [
        [60, 10],
        [75, 15],
        [90, 20],
        [120, 20],
        [150, 30],
        [180, 30],
        [210, 40],
        [240, 45],
      ],
    }),
    defineShortIntervals({
      key: 'enduranceWithBursts',
      idPattern: 'endurance-with-bursts-*',
      template: STEADY_POWER_RIDE,
      work: POWER.shortAnaerobic,
      rest: POWER.endurance,
      rows: [
        [6, 15, 285],
        [9, 15, 285],
        [12, 15, 345],
        [6, 20, 580],
        [9, 20, 580],
        [12, 20, 580],
      ],
    }),
    defineStages({
      key: 'aerobicBuild',
      idPattern: 'aerobic-build-*',
      template: EASY_POWER_RIDE,
      efforts: [POWER.endurance, POWER.upperEndurance, POWER.tempo],
      rows: [
        [20, 10, 5],
        [25, 15, 10],
        [40, 25, 15],
        [55, 35, 20],
      ],
    }),
    defineContinuous({
      key: 'enduranceByHr',
      idPattern: 'endurance-*-by-heart-rate',
      template: EASY_HR_RIDE,
      work: RIDE_HR.endurance,
      totalsMin: [40, 55, 65, 80, 100, 115, 130, 145, 160, 175, 200, 220],
    }),
    defineIntervals({
      key: 'aerobicBlocksByHr',
      idPattern: 'aerobic-blocks-*-by-heart-rate',
      template: EASY_HR_RIDE,
      work: RIDE_HR.upperEndurance,
      rest: RIDE_HR.endurance,
      rows: [
        [3, 8, 4],
        [3, 12, 5],
        [2, 20, 8],
        [4, 15, 5],
        [3, 25, 8],
      ],
    }),
  ],
};
