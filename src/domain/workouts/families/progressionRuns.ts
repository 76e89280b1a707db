import {PACE, RUN_HR} from '../series/efforts';
import {defineContinuous, defineStages} from '../series/patterns';
import type {Family} from '../series/series';
import {EASY_HR_RUN, EASY_PACE_RUN, STEADY_PACE_RUN} from '../series/templates';

export const PROGRESSION_RUNS: Family = {
  sport: 'run',
  goal: 'progression',
  series: [
    defineStages({
      title: 'Progression run',
      description:
        'Practices starting slowly and finishing fast: easy, then steady, then half-marathon pace.',
      template: EASY_PACE_RUN,
      efforts: [PACE.easy, PACE.steady, PACE.halfMarathon],
      rows: [
        [10, 5, 5],
        [10, 10, 5],
        [10, 10, 10],
        [20, 10, 5],
        [15, 15, 10],
        [15, 15, 15],
        [30, 15, 10],
        [20, 20, 20],
      ],
    }),
    defineStages({
      title: 'Cut-down run',
      description:
        'Takes you through your race paces without a break: marathon, half marathon, threshold and 10 km.',
      template: STEADY_PACE_RUN,
      efforts: [
        PACE.marathon,
        PACE.halfMarathon,
        PACE.threshold,
        PACE.tenKilometer,
      ],
      rows: [
        [6, 4, 3, 2],
        [8, 6, 4, 2],
        [10, 8, 5, 3],
        [15, 10, 6, 4],
      ],
    }),
    defineContinuous({
      title: 'Gradual build',
      description:
        'Sharpens your sense of pace with one smooth acceleration from easy to threshold.',
      template: EASY_PACE_RUN,
      work: PACE.progression,
      totalsMin: [30, 40, 50, 60],
    }),
    defineStages({
      title: 'Progression run',
      description:
        'Practices finishing stronger than you start: easy, then steady, then tempo.',
      template: EASY_HR_RUN,
      efforts: [RUN_HR.easy, RUN_HR.steady, RUN_HR.tempo],
      rows: [
        [10, 6, 4],
        [12, 8, 5],
        [15, 10, 5],
        [15, 12, 8],
        [20, 15, 10],
        [25, 20, 15],
      ],
    }),
  ],
};
