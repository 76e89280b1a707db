import {PACE, RUN_HR} from '../series/efforts';
import {defineContinuous, defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createTimedStep, createWork} from '../series/steps';
import {EASY_HR_RUN, EASY_PACE_RUN} from '../series/templates';

export const EASY_RUNS: Family = {
  sport: 'run',
  goal: 'easy',
  series: [
    {
      key: 'strides',
      idPattern: 'easy-*-strides',
      template: EASY_PACE_RUN,
      formatVariant: (easyMin, repeat) => `${easyMin} min + ${repeat}`,
      createMainSet: (easyMin, repeat) => [
        createWork(easyMin, PACE.easy),
        {
          repeat,
          steps: [
            createWork(20 / 60, PACE.stride),
            createRest(70 / 60, PACE.recovery),
          ],
        },
      ],
      rows: [
        [10, 4],
        [15, 4],
        [20, 4],
        [20, 6],
        [30, 6],
        [40, 6],
        [40, 8],
      ],
    },
    defineContinuous({
      key: 'easyRun',
      idPattern: 'easy-run-*',
      template: EASY_PACE_RUN,
      work: PACE.easy,
      totalsMin: [20, 25, 30, 35, 40, 45, 50, 55, 60],
    }),
    defineIntervals({
      key: 'runWalk',
      idPattern: 'run-walk-*',
      template: {
        warmup: [createTimedStep('warmup', 5, PACE.walk)],
        rest: PACE.walk,
        cooldown: [createTimedStep('cooldown', 3, PACE.walk)],
      },
      work: PACE.easy,
      rows: [
        [8, 1, 1.5],
        [10, 1, 1.5],
        [6, 2, 2],
        [7, 2, 1.5],
        [5, 3, 2],
        [6, 3, 1.5],
        [4, 5, 2],
        [3, 7, 2],
        [3, 8, 2],
        [2, 12, 2],
        [2, 15, 1],
      ],
    }),
    defineContinuous({
      key: 'easyRunByHr',
      idPattern: 'easy-run-*-by-heart-rate',
      template: EASY_HR_RUN,
      work: RUN_HR.easy,
      totalsMin: [20, 25, 30, 35, 40, 45, 50, 60],
    }),
  ],
};
