import {POWER, RIDE_HR} from '../series/efforts';
import type {Family} from '../series/series';
import {createRest, createWork, repeatSet} from '../series/steps';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const OVER_UNDER_RIDES: Family = {
  sport: 'ride',
  goal: 'overUnders',
  series: [
    {
      description:
        'Teaches you to recover while still riding hard, by alternating just under and just over FTP without a break.',
      template: HARD_POWER_RIDE,
      formatName: (setCount, repeat, underMin, overMin) =>
        `Over-unders ${setCount} × ${repeat * (underMin + overMin)} (${underMin}/${overMin})`,
      createMainSet: (setCount, repeat, underMin, overMin) =>
        repeatSet(
          setCount,
          {
            repeat,
            steps: [
              createWork(underMin, POWER.under),
              createWork(overMin, POWER.over),
            ],
          },
          createRest(6, POWER.recovery),
        ),
      rows: [
        [2, 3, 2, 1],
        [3, 3, 2, 1],
        [3, 4, 2, 1],
        [4, 3, 2, 1],
        [3, 5, 2, 1],
        [2, 7, 2, 1],
        [2, 3, 3, 1],
        [3, 3, 3, 1],
        [2, 5, 3, 1],
        [3, 4, 3, 1],
        [3, 4, 1, 1],
        [3, 5, 1, 1],
        [4, 5, 1, 1],
        [3, 2, 2, 2],
        [3, 3, 2, 2],
        [2, 4, 2, 2],
        [3, 2, 3, 2],
        [3, 3, 3, 2],
      ],
    },
    {
      description:
        'Imitates rolling roads at race pace. Power climbs through your FTP, drops back and climbs again.',
      template: HARD_POWER_RIDE,
      formatName: (setCount, repeat, rampMin) =>
        `Sawtooth ${setCount} × ${repeat * rampMin}`,
      createMainSet: (setCount, repeat, rampMin) =>
        repeatSet(
          setCount,
          {repeat, steps: [createWork(rampMin, POWER.thresholdRamp)]},
          createRest(6, POWER.recovery),
        ),
      rows: [
        [3, 3, 2],
        [3, 4, 2],
        [3, 3, 3],
        [4, 4, 2],
        [3, 4, 3],
        [2, 5, 3],
      ],
    },
    {
      description:
        'Alternates just under and just over threshold, in blocks long enough for your heart rate to follow.',
      template: HARD_HR_RIDE,
      formatName: (setCount, repeat, underMin, overMin) =>
        `Over-unders ${setCount} × ${repeat * (underMin + overMin)}`,
      createMainSet: (setCount, repeat, underMin, overMin) =>
        repeatSet(
          setCount,
          {
            repeat,
            steps: [
              createWork(underMin, RIDE_HR.sweetSpot),
              createWork(overMin, RIDE_HR.over),
            ],
          },
          createRest(7, RIDE_HR.recovery),
        ),
      rows: [
        [2, 2, 3, 2],
        [2, 2, 4, 2],
        [2, 2, 4, 3],
        [3, 2, 3, 2],
        [3, 2, 4, 2],
        [2, 3, 4, 2],
        [2, 3, 4, 3],
      ],
    },
  ],
};
