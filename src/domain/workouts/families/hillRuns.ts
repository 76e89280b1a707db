import {PACE, RUN_HR} from '../series/efforts';
import {defineIntervals, defineShortIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RUN, HARD_PACE_RUN} from '../series/templates';

export const HILL_RUNS: Family = {
  sport: 'run',
  goal: 'hills',
  series: [
    defineShortIntervals({
      title: 'Hill repeats',
      description:
        'Builds leg strength with less impact than flat speed work. Run hard up a slope of 5 to 8%, and jog back down.',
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
      title: 'Long hills',
      description:
        'Builds climbing endurance. Hold a 5 km race effort up a slope of 4 to 6%, and jog back down.',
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
      title: 'Hill sprints',
      description:
        'Develops power and a springy stride. Sprint up a steep slope, then walk until you have fully recovered.',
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
      title: 'Long hills',
      description:
        'Builds climbing endurance. Your heart rate should reach the range near the top and settle on the way down.',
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
      title: 'Hill repeats',
      description:
        'Builds leg strength. Run up hard by feel, and use your heart rate to keep the way down easy.',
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
