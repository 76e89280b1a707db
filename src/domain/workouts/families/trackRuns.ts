import {PACE, RUN_HR} from '../series/efforts';
import type {Family, Series, SeriesHeader} from '../series/series';
import {joinWithRest} from '../series/steps';
import {HARD_HR_RUN, HARD_PACE_RUN} from '../series/templates';
import type {Effort} from '../workout';

interface RepeatPattern extends SeriesHeader, Pick<Series, 'rows'> {
  work: Effort;
}

/** Rows: repetitions, work meters, jog meters. */
function defineRepeats({work, ...series}: RepeatPattern): Series {
  return {
    ...series,
    formatVariant: (repeat, workM) => `${repeat} × ${workM} m`,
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
      key: 'track',
      idPattern: 'track-*',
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
      key: 'shortTrack',
      idPattern: 'track-*',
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
      key: 'longTrack',
      idPattern: 'track-*',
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
      key: 'trackLadder',
      idPattern: 'track-ladder-*',
      template: HARD_PACE_RUN,
      formatVariant: (...distancesM) => distancesM.join('-'),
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
      key: 'trackByHr',
      idPattern: 'track-*-by-heart-rate',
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
