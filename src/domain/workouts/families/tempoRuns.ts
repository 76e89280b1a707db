import {PACE, RUN_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RUN, HARD_PACE_RUN, STEADY_PACE_RUN} from '../series/templates';

export const TEMPO_RUNS: Family = {
  sport: 'run',
  goal: 'tempo',
  series: [
    defineIntervals({
      title: 'Threshold repeats',
      description:
        'Raises the pace you can hold for an hour. Short jogs let you collect more time at it than one long effort would.',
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
      title: 'Tempo run',
      description:
        'Builds the stamina and focus to hold a comfortably hard pace, close to that of a half marathon.',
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
      title: 'Tempo run',
      description:
        'Builds stamina at a comfortably hard effort. Take three minutes to reach the range.',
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
      title: 'Threshold repeats',
      description:
        'Raises your threshold on trails or in heat, where pace misleads. Run evenly and let your heart rate catch up.',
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
