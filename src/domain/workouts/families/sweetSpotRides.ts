import {POWER, RIDE_HR} from '../series/efforts';
import {defineIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createWork, repeatSet} from '../series/steps';
import {
  HARD_POWER_RIDE,
  STEADY_HR_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const SWEET_SPOT_RIDES: Family = {
  sport: 'ride',
  goal: 'sweetSpot',
  series: [
    defineIntervals({
      title: 'Sweet spot',
      description:
        'Raises your FTP from just below it, at a cost in fatigue that lets you train again tomorrow.',
      template: STEADY_POWER_RIDE,
      work: POWER.sweetSpot,
      rows: [
        [3, 6, 3],
        [2, 10, 4],
        [4, 6, 2],
        [3, 8, 4],
        [3, 10, 4],
        [2, 15, 5],
        [4, 8, 3],
        [3, 12, 4],
        [5, 8, 2],
        [4, 10, 3],
        [2, 20, 5],
        [3, 15, 5],
        [4, 12, 4],
        [5, 10, 3],
        [2, 25, 6],
        [4, 15, 4],
        [3, 20, 5],
        [2, 30, 8],
        [3, 25, 6],
        [3, 30, 8],
        [1, 30],
        [1, 45],
        [1, 60],
      ],
    }),
    {
      description:
        'Prepares you for climbs with hairpins: a 15-second kick every four minutes, then straight back to a strong rhythm.',
      template: HARD_POWER_RIDE,
      formatName: (setCount, setMin) =>
        `Sweet spot with kicks ${setCount} × ${setMin}`,
      createMainSet: (setCount, setMin) =>
        repeatSet(
          setCount,
          {
            repeat: setMin / 4,
            steps: [
              createWork(3.75, POWER.sweetSpot),
              createWork(0.25, POWER.anaerobic),
            ],
          },
          createRest(5, POWER.recovery),
        ),
      rows: [
        [3, 8],
        [2, 12],
        [2, 16],
        [3, 12],
        [2, 20],
        [4, 12],
        [3, 16],
        [3, 20],
      ],
    },
    defineIntervals({
      title: 'Sweet spot ramps',
      description:
        'Imitates a climb that steepens toward the top. Each interval starts at tempo and ends near threshold.',
      template: STEADY_POWER_RIDE,
      work: POWER.sweetSpotRamp,
      rows: [
        [4, 5, 2],
        [4, 7, 3],
        [4, 9, 3],
        [3, 14, 5],
        [3, 18, 5],
        [2, 28, 7],
      ],
    }),
    defineIntervals({
      title: 'Sweet spot',
      description:
        'Strong, sustained riding a few beats under threshold. You can speak a few words at a time.',
      template: STEADY_HR_RIDE,
      work: RIDE_HR.sweetSpot,
      rows: [
        [2, 8, 4],
        [3, 8, 5],
        [2, 12, 5],
        [3, 10, 5],
        [2, 15, 6],
        [3, 12, 6],
        [4, 10, 5],
        [2, 20, 8],
        [3, 15, 7],
        [2, 25, 8],
        [1, 35],
      ],
    }),
  ],
};
