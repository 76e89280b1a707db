import {PACE, RUN_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RUN, HARD_PACE_RUN, STEADY_PACE_RUN} from '../series/templates';

export const TEMPO_RUNS: Family = {
  sport: 'run',
  goal: 'tempo',
  series: [
    defineIntervals({
      key: 'thresholdRepeats',
      idPattern: 'threshold-repeats-*',
      template: HARD_PACE_RUN,
      work: PACE.threshold,
      rows: [
        [4, 3, 1],
        [3, 5, 1],
        [6, 3, 1],
        [4, 5, 1],
        [3, 8, 2],
        [5, 5, 1],
        [2, 12, 3],
        [3, 10, 2],
        [4, 8, 2],
        [2, 15, 3],
      ],
    }),
    defineIntervals({
      key: 'tempoRun',
      idPattern: 'tempo-run-*',
      template: STEADY_PACE_RUN,
      work: PACE.halfMarathon,
      rows: [
        [1, 10],
        [1, 15],
        [1, 20],
        [1, 25],
        [1, 30],
        [1, 35],
        [1, 40],
        [2, 20, 3],
        [3, 15, 3],
      ],
    }),
    defineIntervals({
      key: 'tempoRunByHr',
      idPattern: 'tempo-run-*-by-heart-rate',
      template: HARD_HR_RUN,
      work: RUN_HR.tempo,
      rows: [
        [1, 12],
        [1, 16],
        [1, 20],
        [1, 30],
        [2, 12, 3],
        [2, 18, 4],
      ],
    }),
    defineIntervals({
      key: 'thresholdRepeatsByHr',
      idPattern: 'threshold-repeats-*-by-heart-rate',
      template: HARD_HR_RUN,
      work: RUN_HR.threshold,
      rows: [
        [3, 6, 2],
        [4, 6, 2],
        [3, 8, 2],
        [3, 10, 3],
      ],
    }),
  ],
};
