import {PACE, RUN_HR} from '../series/efforts';
import type {Family, Series} from '../series/series';
import {joinWithRest} from '../series/steps';
import {HARD_HR_RUN, HARD_PACE_RUN} from '../series/templates';
import type {Effort} from '../workout';

interface RepeatPattern extends Pick<
  Series,
  'description' | 'template' | 'rows'
> {
  work: Effort;
}

/** Rows: repetitions, work meters, jog meters. */
function defineRepeats({work, ...series}: RepeatPattern): Series {
  return {
    ...series,
    formatName: (repeat, workM) => `Track ${repeat} × ${workM} m`,
    createMainSet: (repeat, workM, restM) => [
      {
        repeat,
        steps: [
          {role: 'work', distM: workM, ...work},
          {role: 'rest', distM: restM, ...series.template.rest},
        ],
      },
    ],
  };
}

export const TRACK_RUNS: Family = {
  sport: 'run',
  goal: 'track',
  series: [
    defineRepeats({
      description:
        'Raises your aerobic ceiling at about 5 km race pace. Aim for the same time on every repeat.',
      template: HARD_PACE_RUN,
      work: PACE.fiveKilometer,
      rows: [
        [6, 400, 200],
        [4, 400, 200],
        [8, 400, 200],
        [10, 400, 200],
        [12, 400, 200],
        [5, 600, 300],
        [7, 600, 300],
        [4, 800, 400],
        [5, 800, 400],
        [6, 800, 400],
        [4, 1000, 400],
        [5, 1000, 400],
        [6, 1000, 400],
        [4, 1200, 400],
      ],
    }),
    defineRepeats({
      description:
        'Improves speed and running economy at about mile race pace. Stay tall and relaxed, and jog slowly in between.',
      template: HARD_PACE_RUN,
      work: PACE.mile,
      rows: [
        [6, 200, 200],
        [8, 200, 200],
        [12, 200, 200],
        [6, 300, 300],
        [8, 300, 300],
      ],
    }),
    defineRepeats({
      description:
        'Makes 10 km race pace familiar, in long repeats with short jogs.',
      template: HARD_PACE_RUN,
      work: PACE.tenKilometer,
      rows: [
        [3, 1600, 400],
        [4, 1600, 400],
        [5, 1600, 400],
        [3, 2000, 400],
        [4, 2000, 400],
        [2, 3000, 600],
      ],
    }),
    {
      description:
        'Trains you to hold 5 km race pace while the distance keeps changing.',
      template: HARD_PACE_RUN,
      formatName: (...distancesM) => `Track ladder ${distancesM.join('-')}`,
      createMainSet: (...distancesM) =>
        joinWithRest(
          distancesM.map(distM => ({
            role: 'work',
            distM,
            ...PACE.fiveKilometer,
          })),
          {role: 'rest', distM: 400, ...PACE.recovery},
        ),
      rows: [
        [400, 800, 800, 400],
        [1000, 800, 600, 400],
        [400, 800, 1200, 800, 400],
        [1600, 1200, 800, 400],
      ],
    },
    defineRepeats({
      description:
        'Long repeats at threshold effort. Run evenly: your heart rate should reach the range by halfway.',
      template: HARD_HR_RUN,
      work: RUN_HR.threshold,
      rows: [
        [4, 1000, 400],
        [6, 1000, 400],
        [4, 1200, 400],
        [3, 1600, 400],
        [3, 2000, 600],
      ],
    }),
  ],
};
