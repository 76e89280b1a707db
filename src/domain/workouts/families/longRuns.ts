import {PACE, RUN_HR} from '../series/efforts';
import {defineContinuous, defineFastFinish} from '../series/patterns';
import type {Family} from '../series/series';
import {createWork} from '../series/steps';
import {EASY_HR_RUN, EASY_PACE_RUN} from '../series/templates';

export const LONG_RUNS: Family = {
  sport: 'run',
  goal: 'long',
  series: [
    defineFastFinish({
      key: 'fastFinishLongRun',
      idPattern: 'fast-finish-long-run-*',
      template: EASY_PACE_RUN,
      work: PACE.easy,
      finish: PACE.marathon,
      rows: [
        [70, 10],
        [80, 15],
        [90, 20],
        [105, 20],
        [120, 30],
        [150, 30],
      ],
    }),
    defineContinuous({
      key: 'longRun',
      idPattern: 'long-run-*',
      template: EASY_PACE_RUN,
      work: PACE.easy,
      totalsMin: [65, 70, 75, 80, 90, 100, 110, 120, 135, 150, 165, 180],
    }),
    {
      key: 'marathonPace',
      idPattern: 'marathon-pace-*',
      template: EASY_PACE_RUN,
      formatVariant: (repeat, workKm) => `${repeat} × ${workKm} km`,
      createMainSet: (repeat, workKm) => [
        createWork(20, PACE.easy),
        {
          repeat,
          steps: [
            {role: 'work', distM: workKm * 1000, ...PACE.marathon},
            {role: 'rest', distM: 1000, ...PACE.easy},
          ],
        },
      ],
      rows: [
        [2, 2],
        [2, 3],
        [3, 3],
        [2, 5],
        [3, 4],
        [3, 5],
      ],
    },
    defineContinuous({
      key: 'longRunByHr',
      idPattern: 'long-run-*-by-heart-rate',
      template: EASY_HR_RUN,
      work: RUN_HR.easy,
      totalsMin: [65, 70, 75, 80, 90, 105, 120, 150],
    }),
    defineFastFinish({
      key: 'fastFinishLongRunByHr',
      idPattern: 'fast-finish-long-run-*-by-heart-rate',
      template: EASY_HR_RUN,
      work: RUN_HR.easy,
      finish: RUN_HR.tempo,
      rows: [
        [75, 10],
        [90, 15],
        [110, 20],
      ],
    }),
  ],
};
