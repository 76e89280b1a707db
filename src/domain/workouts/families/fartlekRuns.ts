import {PACE, RUN_HR} from '../series/efforts';
import {
  defineIntervals,
  defineLadder,
  defineShortIntervals,
} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RUN, STEADY_PACE_RUN} from '../series/templates';

export const FARTLEK_RUNS: Family = {
  sport: 'run',
  goal: 'fartlek',
  series: [
    defineLadder({
      key: 'fartlekLadder',
      idPattern: 'fartlek-ladder-*',
      template: STEADY_PACE_RUN,
      work: PACE.tenKilometer,
      restMin: 2,
      rows: [
        [1, 2, 3, 2, 1],
        [4, 3, 2, 1],
        [2, 3, 4, 3, 2],
        [5, 4, 3, 2, 1],
        [1, 2, 3, 4, 3, 2, 1],
        [6, 5, 4, 3, 2, 1],
      ],
    }),
    defineShortIntervals({
      key: 'fartlek',
      idPattern: 'fartlek-*',
      template: STEADY_PACE_RUN,
      work: PACE.fiveKilometer,
      rest: PACE.easy,
      rows: [
        [6, 30, 90],
        [10, 30, 90],
        [8, 45, 75],
        [6, 60, 120],
        [8, 60, 90],
        [12, 60, 60],
        [6, 90, 90],
        [8, 90, 90],
      ],
    }),
    defineIntervals({
      key: 'floatFartlek',
      idPattern: 'float-fartlek-*',
      template: STEADY_PACE_RUN,
      work: PACE.tenKilometer,
      rest: PACE.steady,
      rows: [
        [5, 2, 2],
        [7, 2, 2],
        [5, 3, 2],
        [6, 3, 2],
      ],
    }),
    defineIntervals({
      key: 'fartlekByHr',
      idPattern: 'fartlek-*-by-heart-rate',
      template: HARD_HR_RUN,
      work: RUN_HR.threshold,
      rows: [
        [3, 3, 3],
        [4, 3, 3],
        [6, 3, 2],
        [4, 4, 3],
        [5, 4, 3],
      ],
    }),
  ],
};
