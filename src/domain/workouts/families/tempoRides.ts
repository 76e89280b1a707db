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
      key: 'tempo',
      idPattern: 'tempo-*',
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
      key: 'bigGearTempo',
      idPattern: 'big-gear-tempo-*',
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
      key: 'tempoWithSurges',
      idPattern: 'tempo-with-surges-*',
      template: STEADY_POWER_RIDE,
      formatVariant: (setCount, setMin) => `${setCount} × ${setMin}`,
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
      key: 'tempoByHr',
      idPattern: 'tempo-*-by-heart-rate',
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
