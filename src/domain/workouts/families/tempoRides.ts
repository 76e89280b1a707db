import {POWER, RIDE_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createWork, repeatSet} from '../series/steps';
import {STEADY_HR_RIDE, STEADY_POWER_RIDE} from '../series/templates';

export const TEMPO_RIDES: Family = {
  sport: 'ride',
  goal: 'tempo',
  series: [
    defineIntervals({
      title: 'Tempo',
      description:
        'Builds the stamina to hold a brisk pace for hours. It takes concentration, but your legs should not burn.',
      template: STEADY_POWER_RIDE,
      work: POWER.tempo,
      rows: [
        [2, 10, 4],
        [3, 8, 3],
        [3, 10, 3],
        [2, 15, 5],
        [3, 12, 4],
        [4, 10, 3],
        [2, 20, 5],
        [3, 15, 5],
        [4, 12, 3],
        [2, 25, 5],
        [4, 15, 4],
        [3, 20, 5],
        [2, 30, 6],
        [3, 25, 5],
        [2, 40, 8],
        [3, 30, 6],
        [1, 30],
        [1, 45],
        [1, 60],
        [1, 75],
      ],
    }),
    defineIntervals({
      title: 'Big-gear tempo',
      description:
        'Prepares you for steep roads. Stay seated at 55 to 65 rpm with a still upper body, and shift down if your knees hurt.',
      template: STEADY_POWER_RIDE,
      work: POWER.tempo,
      rows: [
        [4, 4, 3],
        [4, 5, 3],
        [5, 5, 3],
        [5, 6, 3],
        [4, 8, 4],
        [5, 8, 4],
        [5, 10, 4],
      ],
    }),
    {
      description:
        'Imitates a group ride: a 30-second surge every five minutes, with only tempo to recover in.',
      template: STEADY_POWER_RIDE,
      formatName: (setCount, setMin) =>
        `Tempo with surges ${setCount} × ${setMin}`,
      createMainSet: (setCount, setMin) =>
        repeatSet(
          setCount,
          {
            repeat: setMin / 5,
            steps: [
              createWork(4.5, POWER.tempo),
              createWork(0.5, POWER.vo2Max),
            ],
          },
          createRest(5, POWER.recovery),
        ),
      rows: [
        [2, 10],
        [3, 10],
        [2, 15],
        [2, 20],
        [3, 15],
        [3, 20],
        [2, 30],
      ],
    },
    defineIntervals({
      title: 'Tempo',
      description:
        'Builds stamina at a brisk, even effort. Let your heart rate rise into the range over the first three minutes.',
      template: STEADY_HR_RIDE,
      work: RIDE_HR.tempo,
      rows: [
        [2, 8, 4],
        [2, 10, 5],
        [3, 8, 4],
        [3, 10, 5],
        [2, 15, 6],
        [3, 12, 5],
        [2, 20, 8],
        [3, 15, 6],
        [2, 25, 8],
        [3, 20, 8],
        [1, 25],
        [1, 40],
        [1, 50],
      ],
    }),
  ],
};
