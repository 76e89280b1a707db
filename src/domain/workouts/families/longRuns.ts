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
      title: 'Fast-finish long run',
      description:
        'Teaches you to hold marathon pace on tired legs. Keep the first part truly easy.',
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
      title: 'Long run',
      description:
        'Builds endurance and toughens your legs. Keep it conversational, and practice eating and drinking beyond 75 minutes.',
      template: EASY_PACE_RUN,
      work: PACE.easy,
      totalsMin: [65, 70, 75, 80, 90, 100, 110, 120, 135, 150, 165, 180],
    }),
    {
      description:
        'Rehearses marathon pace, and your race-day food and shoes, inside a long run.',
      template: EASY_PACE_RUN,
      formatName: (repeat, workKm) => `Marathon pace ${repeat} × ${workKm} km`,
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
      title: 'Long run',
      description:
        'Builds endurance at an even effort. Heart rate drifts up late in a long run, so start at the bottom of the range.',
      template: EASY_HR_RUN,
      work: RUN_HR.easy,
      totalsMin: [65, 70, 75, 80, 90, 105, 120, 150],
    }),
    defineFastFinish({
      title: 'Fast-finish long run',
      description:
        'Teaches you to lift your effort when you are already tired.',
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
