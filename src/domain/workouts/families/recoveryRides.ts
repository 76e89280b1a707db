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
      key: 'recoverySpin',
      idPattern: 'recovery-spin-*',
      template: EASY_POWER_RIDE,
      work: POWER.recovery,
      totalsMin: [20, 30, 40, 45, 60],
    }),
    defineShortIntervals({
      key: 'spinUps',
      idPattern: 'spin-ups-*',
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
      key: 'openers',
      idPattern: 'openers-*',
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
      key: 'recoverySpinByHr',
      idPattern: 'recovery-spin-*-by-heart-rate',
      template: EASY_HR_RIDE,
      work: RIDE_HR.recovery,
      totalsMin: [25, 35, 50, 70],
    }),
  ],
};
