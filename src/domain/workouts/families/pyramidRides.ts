import {POWER, RIDE_HR} from '../series/efforts';
import {defineLadder, defineStages} from '../series/patterns';
import type {Family} from '../series/series';
import {
  HARD_POWER_RIDE,
  STEADY_HR_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const PYRAMID_RIDES: Family = {
  sport: 'ride',
  goal: 'pyramids',
  series: [
    defineStages({
      key: 'powerPyramid',
      idPattern: 'power-pyramid-*',
      template: STEADY_POWER_RIDE,
      efforts: [POWER.tempo, POWER.under, POWER.over, POWER.under, POWER.tempo],
      rows: [
        [5, 3, 2, 3, 5],
        [6, 4, 3, 4, 6],
        [8, 6, 3, 6, 8],
        [10, 8, 4, 8, 10],
        [15, 10, 5, 10, 15],
      ],
    }),
    defineLadder({
      key: 'sweetSpotPyramid',
      idPattern: 'sweet-spot-pyramid-*',
      template: STEADY_POWER_RIDE,
      work: POWER.sweetSpot,
      restMin: 3,
      rows: [
        [5, 10, 5],
        [8, 12, 8],
        [4, 8, 12, 8, 4],
        [10, 20, 10],
        [5, 10, 15, 10, 5],
      ],
    }),
    defineLadder({
      key: 'thresholdPyramid',
      idPattern: 'threshold-pyramid-*',
      template: HARD_POWER_RIDE,
      work: POWER.threshold,
      restMin: 3,
      rows: [
        [2, 4, 6, 4, 2],
        [6, 10, 6],
        [3, 5, 7, 5, 3],
        [4, 6, 8, 6, 4],
        [5, 8, 10, 8, 5],
      ],
    }),
    defineLadder({
      key: 'vo2MaxPyramid',
      idPattern: 'vo-2-max-pyramid-*',
      template: HARD_POWER_RIDE,
      work: POWER.vo2Max,
      restMin: 3,
      rows: [
        [1, 2, 3, 2, 1],
        [1, 2, 3, 3, 2, 1],
        [2, 3, 4, 3, 2],
        [1, 2, 3, 4, 3, 2, 1],
      ],
    }),
    defineStages({
      key: 'pyramidByHr',
      idPattern: 'pyramid-*-by-heart-rate',
      template: STEADY_HR_RIDE,
      efforts: [
        RIDE_HR.tempo,
        RIDE_HR.sweetSpot,
        RIDE_HR.threshold,
        RIDE_HR.sweetSpot,
        RIDE_HR.tempo,
      ],
      rows: [
        [5, 4, 3, 4, 5],
        [7, 5, 4, 5, 7],
        [8, 6, 6, 6, 8],
        [10, 8, 6, 8, 10],
        [12, 10, 8, 10, 12],
      ],
    }),
  ],
};
