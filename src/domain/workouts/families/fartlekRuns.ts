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
      title: 'Fartlek ladder',
      description:
        'Practices changes of pace on any route, with surges at 10 km race pace that vary in length.',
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
      title: 'Fartlek',
      description:
        'Introduces speed without a track: short surges at 5 km race pace, with easy running in between.',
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
      title: 'Float fartlek',
      description:
        'Teaches you to recover at speed. The running between the surges stays steady instead of dropping to a jog.',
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
      title: 'Fartlek',
      description:
        'Surges to threshold effort on any terrain. Let your heart rate come down before the next one.',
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
