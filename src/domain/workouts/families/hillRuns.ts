import {PACE, RUN_HR} from '../series/efforts';
import {defineIntervals, defineShortIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RUN, HARD_PACE_RUN} from '../series/templates';

export const HILL_RUNS: Family = {
  sport: 'run',
  goal: 'hills',
  series: [
    defineShortIntervals({
      key: 'hillRepeats',
      idPattern: 'hill-repeats-*',
      template: HARD_PACE_RUN,
      work: PACE.shortHill,
      rows: [
        [6, 30, 75],
        [8, 30, 75],
        [12, 30, 75],
        [6, 45, 105],
        [10, 45, 105],
        [6, 60, 120],
        [8, 60, 120],
        [10, 60, 120],
      ],
    }),
    defineIntervals({
      key: 'longHills',
      idPattern: 'long-hills-*',
      template: HARD_PACE_RUN,
      work: PACE.longHill,
      rows: [
        [4, 2, 3],
        [6, 2, 3],
        [4, 3, 4],
        [5, 3, 4],
        [4, 4, 5],
      ],
    }),
    defineShortIntervals({
      key: 'hillSprints',
      idPattern: 'hill-sprints-*',
      template: HARD_PACE_RUN,
      work: PACE.hillSprint,
      rest: PACE.walk,
      rows: [
        [4, 10, 110],
        [6, 10, 110],
        [8, 12, 138],
      ],
    }),
    defineIntervals({
      key: 'longHillsByHr',
      idPattern: 'long-hills-*-by-heart-rate',
      template: HARD_HR_RUN,
      work: RUN_HR.vo2Max,
      rows: [
        [3, 3, 4],
        [5, 3, 4],
        [4, 4, 5],
        [3, 5, 6],
      ],
    }),
    defineShortIntervals({
      key: 'hillRepeatsByHr',
      idPattern: 'hill-repeats-*-by-heart-rate',
      template: HARD_HR_RUN,
      work: RUN_HR.freeMaximum,
      rows: [
        [6, 40, 110],
        [9, 40, 110],
        [7, 60, 150],
      ],
    }),
  ],
};
