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
      description:
        'Keeps your stride quick on an easy day. Run each 20-second stride fast and relaxed, not as a sprint.',
      template: EASY_PACE_RUN,
      formatName: (easyMin, repeat) =>
        `Easy ${easyMin} min and ${repeat} strides`,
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
      title: 'Easy run',
      description:
        'Builds your aerobic base and lets you absorb the hard days. You should be able to talk in full sentences.',
      template: EASY_PACE_RUN,
      work: PACE.easy,
      totalsMin: [20, 25, 30, 35, 40, 45, 50, 55, 60],
    }),
    defineIntervals({
      title: 'Run-walk',
      description:
        'Gets your legs used to running, or back to it after a break. Walk briskly between the runs.',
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
      title: 'Easy run',
      description:
        'Keeps an easy day easy whatever the heat or terrain. Walk the hills if your heart rate leaves the range.',
      template: EASY_HR_RUN,
      work: RUN_HR.easy,
      totalsMin: [20, 25, 30, 35, 40, 45, 50, 60],
    }),
  ],
};
