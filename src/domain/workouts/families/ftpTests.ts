import {POWER, RIDE_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createWork} from '../series/steps';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const FTP_TESTS: Family = {
  sport: 'ride',
  goal: 'ftpTest',
  series: [
    {
      key: 'ftpTest',
      idPattern: 'ftp-test-*',
      template: HARD_POWER_RIDE,
      formatVariant: testMin => `${testMin} min`,
      createMainSet: testMin => [
        createWork(5, POWER.longVo2Max),
        createRest(10, POWER.recovery),
        createWork(testMin, POWER.freeOverThreshold),
        createRest(3, POWER.recovery),
      ],
      rows: [[20]],
      ftpFactor: 0.95,
    },
    {
      ...defineIntervals({
        key: 'shortFtpTest',
        idPattern: 'ftp-test-*',
        template: HARD_POWER_RIDE,
        work: POWER.freeVo2Max,
        rows: [[2, 8, 10]],
      }),
      ftpFactor: 0.9,
    },
    {
      ...defineIntervals({
        key: 'longFtpTest',
        idPattern: 'ftp-test-*',
        template: HARD_POWER_RIDE,
        work: POWER.freeThreshold,
        rows: [
          [1, 45],
          [1, 60],
        ],
      }),
      ftpFactor: 1,
    },
    {
      ...defineIntervals({
        key: 'firstFtpTestByHr',
        idPattern: 'first-ftp-test-*-by-heart-rate',
        template: HARD_HR_RIDE,
        work: RIDE_HR.freeThreshold,
        rows: [[1, 20]],
      }),
      ftpFactor: 0.95,
    },
  ],
};
