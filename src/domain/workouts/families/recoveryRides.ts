import {POWER, RIDE_HR} from '../series/efforts';
import {defineContinuous, defineShortIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {
  EASY_HR_RIDE,
  EASY_POWER_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const RECOVERY_RIDES: Family = {
  sport: 'ride',
  goal: 'recovery',
  series: [
    defineContinuous({
      title: 'Recovery spin',
      description:
        'Moves the legs without adding fatigue. Use a light gear, and finish fresher than you started.',
      template: EASY_POWER_RIDE,
      work: POWER.recovery,
      totalsMin: [20, 30, 40, 45, 60],
    }),
    defineShortIntervals({
      title: 'Spin-ups',
      description:
        'Smooths your pedal stroke on an easy day. In each effort, raise your cadence as far as you can without bouncing.',
      template: EASY_POWER_RIDE,
      work: POWER.endurance,
      rows: [
        [4, 30, 270],
        [6, 30, 210],
        [8, 30, 210],
        [5, 60, 240],
        [8, 60, 240],
      ],
    }),
    defineShortIntervals({
      title: 'Openers',
      description:
        'Wakes the legs a day or two before an event, with efforts too short to leave fatigue.',
      template: STEADY_POWER_RIDE,
      work: POWER.vo2Max,
      rows: [
        [3, 30, 270],
        [5, 30, 210],
        [3, 60, 300],
        [4, 60, 300],
      ],
    }),
    defineContinuous({
      title: 'Recovery spin',
      description:
        'An easy spin on flat roads. If your heart rate climbs out of the range, shift down.',
      template: EASY_HR_RIDE,
      work: RIDE_HR.recovery,
      totalsMin: [25, 35, 50, 70],
    }),
  ],
};
