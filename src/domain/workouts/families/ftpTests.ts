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
      description:
        'Measures your FTP as 95% of your best 20 minutes. A hard five minutes first takes the edge off your legs. Then ride as hard as you can hold evenly.',
      template: HARD_POWER_RIDE,
      formatName: testMin => `FTP test ${testMin} min`,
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
        title: 'FTP test',
        description:
          'Measures your FTP as 90% of the average of two all-out efforts. They are easier to pace than one long one, and fit on a shorter hill.',
        template: HARD_POWER_RIDE,
        work: POWER.freeVo2Max,
        rows: [[2, 8, 10]],
      }),
      ftpFactor: 0.9,
    },
    {
      ...defineIntervals({
        title: 'FTP test',
        description:
          'Measures your FTP directly, as the average power of a long time trial. Come rested, and hold back for the first ten minutes.',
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
        title: 'First FTP test',
        description:
          'Finds your FTP when you have no figure to start from: warm up by heart rate, then ride as hard as you can hold evenly. The result needs a power meter or a trainer.',
        template: HARD_HR_RIDE,
        work: RIDE_HR.freeThreshold,
        rows: [[1, 20]],
      }),
      ftpFactor: 0.95,
    },
  ],
};
