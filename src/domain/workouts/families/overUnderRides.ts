import {POWER, RIDE_HR} from '../series/efforts';
import type {Family, Series} from '../series/series';
import {createRest, createWork, repeatSet} from '../series/steps';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';
import type {Effort, Step} from '../workout';

/** Rows: sets, repetitions per set, minutes under, minutes over. */
function defineSets(
  under: Effort,
  over: Effort,
  rest: Step,
): Series['createMainSet'] {
  return (setCount, repeat, underMin, overMin) => {
    const steps = [createWork(underMin, under), createWork(overMin, over)];
    return repeatSet(setCount, {repeat, steps}, rest);
  };
}

export const OVER_UNDER_RIDES: Family = {
  sport: 'ride',
  goal: 'overUnders',
  series: [
    {
      key: 'overUnders',
      idPattern: 'over-unders-*',
      template: HARD_POWER_RIDE,
      formatVariant: (setCount, repeat, underMin, overMin) =>
        `${setCount} × ${repeat * (underMin + overMin)} (${underMin}/${overMin})`,
      createMainSet: defineSets(
        POWER.under,
        POWER.over,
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
      key: 'sawtooth',
      idPattern: 'sawtooth-*',
      template: HARD_POWER_RIDE,
      formatVariant: (setCount, repeat, rampMin) =>
        `${setCount} × ${repeat * rampMin}`,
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
      key: 'overUndersByHr',
      idPattern: 'over-unders-*-by-heart-rate',
      template: HARD_HR_RIDE,
      formatVariant: (setCount, repeat, underMin, overMin) =>
        `${setCount} × ${repeat * (underMin + overMin)}`,
      createMainSet: defineSets(
        RIDE_HR.sweetSpot,
        RIDE_HR.over,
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
