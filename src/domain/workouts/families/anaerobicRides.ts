import {POWER, RIDE_HR} from '../series/efforts';
import {defineHardStarts, defineShortIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const ANAEROBIC_RIDES: Family = {
  sport: 'ride',
  goal: 'anaerobic',
  series: [
    defineShortIntervals({
      title: 'Anaerobic',
      description:
        'Enlarges the reserve you draw on for short, steep hills. Stop when you can no longer reach the range.',
      template: HARD_POWER_RIDE,
      work: POWER.anaerobic,
      rows: [
        [6, 45, 135],
        [8, 45, 135],
        [10, 45, 135],
        [5, 60, 180],
        [6, 60, 180],
        [8, 60, 180],
        [10, 60, 180],
        [5, 75, 225],
        [7, 75, 225],
      ],
    }),
    defineShortIntervals({
      title: 'Punches',
      description:
        'Trains you to accelerate again and again, as out of the corners of a circuit race.',
      template: HARD_POWER_RIDE,
      work: POWER.shortAnaerobic,
      rows: [
        [10, 20, 70],
        [15, 20, 70],
        [6, 30, 120],
        [9, 30, 120],
        [12, 30, 120],
        [8, 40, 200],
      ],
    }),
    defineShortIntervals({
      title: 'Long anaerobic',
      description:
        'Builds the tolerance to close a gap or crest a hill with burning legs. Recover fully in between.',
      template: HARD_POWER_RIDE,
      work: POWER.longAnaerobic,
      rows: [
        [4, 90, 240],
        [6, 90, 240],
        [8, 90, 240],
        [4, 120, 300],
        [5, 120, 300],
        [6, 120, 300],
      ],
    }),
    defineHardStarts({
      title: 'Attacks',
      description:
        'Rehearses a race move: jump out of the saddle for 30 seconds, then sit down and hold the gap.',
      template: HARD_POWER_RIDE,
      start: POWER.shortAnaerobic,
      startS: 30,
      work: POWER.over,
      rows: [
        [4, 2, 4],
        [6, 2, 4],
        [4, 3, 5],
        [5, 3, 5],
        [4, 4, 6],
      ],
    }),
    defineShortIntervals({
      title: 'Anaerobic',
      description:
        'Builds power for short hills. The efforts are too short for heart rate, so ride them at nine out of ten and use it to pace the rests.',
      template: HARD_HR_RIDE,
      work: RIDE_HR.freeMaximum,
      rows: [
        [6, 40, 200],
        [9, 40, 200],
        [5, 60, 240],
        [8, 60, 240],
        [5, 90, 300],
      ],
    }),
  ],
};
