import {POWER, RIDE_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createWork, repeatSet} from '../series/steps';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const VO2_MAX_RIDES: Family = {
  sport: 'ride',
  goal: 'vo2Max',
  series: [
    defineIntervals({
      key: 'vo2Max',
      idPattern: 'vo-2-max-*',
      template: HARD_POWER_RIDE,
      work: POWER.vo2Max,
      rows: [
        [5, 2, 2],
        [6, 2, 2],
        [4, 3, 3],
        [7, 2, 2],
        [5, 3, 3],
        [8, 2, 2],
        [6, 3, 3],
        [10, 2, 2],
        [7, 3, 3],
        [8, 3, 3],
      ],
    }),
    defineIntervals({
      key: 'longVo2Max',
      idPattern: 'long-vo-2-max-*',
      template: HARD_POWER_RIDE,
      work: POWER.longVo2Max,
      rows: [
        [3, 4, 4],
        [3, 5, 5],
        [4, 4, 3],
        [5, 4, 4],
        [3, 6, 6],
        [4, 5, 5],
        [6, 4, 4],
        [4, 6, 6],
        [5, 5, 5],
      ],
    }),
    {
      key: 'shortVo2Max',
      idPattern: 'vo-2-max-*',
      template: HARD_POWER_RIDE,
      formatVariant: (setCount, repeat, workS, restS) =>
        `${workS}/${restS}, ${setCount} × ${repeat}`,
      createMainSet: (setCount, repeat, workS, restS) =>
        repeatSet(
          setCount,
          {
            repeat,
            steps: [
              createWork(workS / 60, POWER.shortVo2Max),
              createRest(restS / 60, POWER.recovery),
            ],
          },
          createRest(5, POWER.recovery),
        ),
      rows: [
        [2, 8, 30, 30],
        [2, 10, 30, 30],
        [3, 8, 30, 30],
        [3, 10, 30, 30],
        [2, 9, 30, 15],
        [3, 9, 30, 15],
        [3, 11, 30, 15],
        [3, 13, 30, 15],
        [2, 6, 40, 20],
        [3, 6, 40, 20],
        [3, 8, 40, 20],
        [2, 6, 60, 60],
        [3, 6, 60, 60],
        [3, 5, 60, 30],
      ],
    },
    defineIntervals({
      key: 'fadingVo2Max',
      idPattern: 'fading-vo-2-max-*',
      template: HARD_POWER_RIDE,
      work: POWER.fadingVo2Max,
      rows: [
        [4, 3, 4],
        [5, 3, 4],
        [4, 4, 5],
        [6, 3, 4],
        [5, 4, 5],
      ],
    }),
    defineIntervals({
      key: 'vo2MaxByHr',
      idPattern: 'vo-2-max-*-by-heart-rate',
      template: HARD_HR_RIDE,
      work: RIDE_HR.vo2Max,
      rows: [
        [4, 3, 3],
        [3, 4, 4],
        [5, 3, 3],
        [4, 4, 3],
        [6, 3, 3],
        [5, 4, 4],
        [4, 5, 5],
      ],
    }),
  ],
};
