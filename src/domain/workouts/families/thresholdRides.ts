import {POWER, RIDE_HR} from '../series/efforts';
import {defineHardStarts, defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const THRESHOLD_RIDES: Family = {
  sport: 'ride',
  goal: 'threshold',
  series: [
    defineIntervals({
      title: 'Threshold',
      description:
        'Raises the power you can hold for an hour. Ride the first interval no harder than the last.',
      template: HARD_POWER_RIDE,
      work: POWER.threshold,
      rows: [
        [3, 5, 3],
        [4, 5, 3],
        [4, 6, 3],
        [3, 8, 4],
        [5, 5, 2],
        [6, 5, 2],
        [5, 6, 3],
        [3, 10, 5],
        [4, 8, 4],
        [6, 6, 2],
        [3, 12, 6],
        [5, 8, 4],
        [4, 10, 5],
        [4, 12, 6],
      ],
    }),
    defineIntervals({
      title: 'Sustained threshold',
      description:
        'Extends how long you last near FTP, as on a time trial or a mountain pass. Start at the bottom of the range.',
      template: HARD_POWER_RIDE,
      work: POWER.longThreshold,
      rows: [
        [2, 12, 6],
        [2, 15, 7],
        [2, 18, 8],
        [2, 20, 8],
        [3, 15, 7],
        [2, 25, 10],
        [3, 20, 10],
        [1, 30],
        [1, 40],
      ],
    }),
    defineIntervals({
      title: 'Above threshold',
      description:
        'Pulls your FTP up from just above it. The rests are long so that every interval is a good one.',
      template: HARD_POWER_RIDE,
      work: POWER.over,
      rows: [
        [4, 4, 4],
        [3, 6, 5],
        [4, 5, 4],
        [3, 7, 6],
        [4, 6, 5],
        [3, 8, 6],
        [4, 7, 6],
        [4, 8, 6],
      ],
    }),
    defineHardStarts({
      title: 'Hard-start threshold',
      description:
        'Rehearses getting away and staying away: 30 hard seconds, then settle at threshold while your breathing recovers.',
      template: HARD_POWER_RIDE,
      start: POWER.anaerobic,
      startS: 30,
      work: POWER.longThreshold,
      rows: [
        [3, 6, 4],
        [4, 6, 4],
        [3, 8, 5],
        [3, 10, 6],
        [4, 8, 5],
        [3, 12, 6],
      ],
    }),
    defineIntervals({
      title: 'Threshold',
      description:
        'Raises the effort you can hold for an hour. Heart rate lags, so take three minutes to reach the range instead of sprinting to it.',
      template: HARD_HR_RIDE,
      work: RIDE_HR.threshold,
      rows: [
        [3, 6, 3],
        [2, 10, 5],
        [3, 8, 4],
        [2, 12, 6],
        [3, 10, 5],
        [2, 15, 8],
        [4, 8, 4],
        [3, 12, 6],
        [4, 10, 5],
        [2, 20, 10],
        [1, 25],
      ],
    }),
  ],
};
