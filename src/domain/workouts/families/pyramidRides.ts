import {POWER, RIDE_HR} from '../series/efforts';
import {defineLadder, defineStages} from '../series/patterns';
import type {Family} from '../series/series';
import {
  HARD_POWER_RIDE,
  STEADY_HR_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const PYRAMID_RIDES: Family = {
  sport: 'ride',
  goal: 'pyramids',
  series: [
    defineStages({
      title: 'Power pyramid',
      description:
        'Develops your feel for each zone: step up from tempo to above threshold and back down, without a break.',
      template: STEADY_POWER_RIDE,
      efforts: [POWER.tempo, POWER.under, POWER.over, POWER.under, POWER.tempo],
      rows: [
        [5, 3, 2, 3, 5],
        [6, 4, 3, 4, 6],
        [8, 6, 3, 6, 8],
        [10, 8, 4, 8, 10],
        [15, 10, 5, 10, 15],
      ],
    }),
    defineLadder({
      title: 'Sweet spot pyramid',
      description:
        'Collects a lot of time just under threshold, with intervals that shorten as you tire.',
      template: STEADY_POWER_RIDE,
      work: POWER.sweetSpot,
      restMin: 3,
      rows: [
        [5, 10, 5],
        [8, 12, 8],
        [4, 8, 12, 8, 4],
        [10, 20, 10],
        [5, 10, 15, 10, 5],
      ],
    }),
    defineLadder({
      title: 'Threshold pyramid',
      description:
        'Adds up time at FTP with the longest interval in the middle, so that the second half feels downhill.',
      template: HARD_POWER_RIDE,
      work: POWER.threshold,
      restMin: 3,
      rows: [
        [2, 4, 6, 4, 2],
        [6, 10, 6],
        [3, 5, 7, 5, 3],
        [4, 6, 8, 6, 4],
        [5, 8, 10, 8, 5],
      ],
    }),
    defineLadder({
      title: 'VO₂ max pyramid',
      description:
        'Trains your aerobic ceiling over changing lengths, like the hills of a real course.',
      template: HARD_POWER_RIDE,
      work: POWER.vo2Max,
      restMin: 3,
      rows: [
        [1, 2, 3, 2, 1],
        [1, 2, 3, 3, 2, 1],
        [2, 3, 4, 3, 2],
        [1, 2, 3, 4, 3, 2, 1],
      ],
    }),
    defineStages({
      title: 'Pyramid',
      description:
        'Develops your feel for each zone: step up from tempo to threshold and back down, without a break.',
      template: STEADY_HR_RIDE,
      efforts: [
        RIDE_HR.tempo,
        RIDE_HR.sweetSpot,
        RIDE_HR.threshold,
        RIDE_HR.sweetSpot,
        RIDE_HR.tempo,
      ],
      rows: [
        [5, 4, 3, 4, 5],
        [7, 5, 4, 5, 7],
        [8, 6, 6, 6, 8],
        [10, 8, 6, 8, 10],
        [12, 10, 8, 10, 12],
      ],
    }),
  ],
};
