import {PACE, RUN_HR} from '../series/efforts';
import {defineContinuous, defineStages} from '../series/patterns';
import type {Family} from '../series/series';
import {EASY_HR_RUN, EASY_PACE_RUN, STEADY_PACE_RUN} from '../series/templates';

export const PROGRESSION_RUNS: Family = {
  sport: 'run',
  goal: 'progression',
  series: [
    defineStages({
      key: 'progressionRun',
      idPattern: 'progression-run-*',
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
      key: 'cutDownRun',
      idPattern: 'cut-down-run-*',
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
      key: 'gradualBuild',
      idPattern: 'gradual-build-*',
      template: EASY_PACE_RUN,
      work: PACE.progression,
      totalsMin: [30, 40, 50, 60],
    }),
    defineStages({
      key: 'progressionRunByHr',
      idPattern: 'progression-run-*-by-heart-rate',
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
