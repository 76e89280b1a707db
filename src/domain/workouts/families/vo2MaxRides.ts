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
      title: 'VO₂ max',
      description:
        'Raises your aerobic ceiling. Keep your cadence high, and expect to breathe very hard by the end of each interval.',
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
      title: 'Long VO₂ max',
      description:
        'Gives you the most time near peak oxygen uptake, and the legs for climbs of about five minutes.',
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
      description:
        'Short efforts with shorter rests keep your oxygen uptake high while your legs get a moment of relief.',
      template: HARD_POWER_RIDE,
      formatName: (setCount, repeat, workS, restS) =>
        `VO₂ max ${workS}/${restS}, ${setCount} × ${repeat}`,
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
      title: 'Fading VO₂ max',
      description:
        'Each interval starts hard to bring your breathing up fast, then eases just enough for you to finish it.',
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
      title: 'VO₂ max',
      description:
        'Raises your aerobic ceiling. Ride hard and evenly: your heart rate should reach the range in the second half of each interval.',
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
