import {POWER, RIDE_HR} from '../series/efforts';
import {
  defineContinuous,
  defineFastFinish,
  defineIntervals,
  defineShortIntervals,
  defineStages,
} from '../series/patterns';
import type {Family} from '../series/series';
import {
  EASY_HR_RIDE,
  EASY_POWER_RIDE,
  STEADY_POWER_RIDE,
} from '../series/templates';

export const ENDURANCE_RIDES: Family = {
  sport: 'ride',
  goal: 'endurance',
  series: [
    defineIntervals({
      title: 'Aerobic blocks',
      description:
        'Gets more from a base ride with time at the top of the endurance zone. Breathing stays deep and even.',
      template: EASY_POWER_RIDE,
      work: POWER.upperEndurance,
      rows: [
        [3, 10, 3],
        [4, 10, 3],
        [3, 15, 3],
        [2, 25, 5],
        [3, 20, 5],
        [4, 20, 5],
        [3, 30, 5],
        [4, 30, 5],
      ],
    }),
    defineContinuous({
      title: 'Endurance',
      description:
        'Builds the aerobic base that all other training rests on. You should be able to talk in full sentences. Eat and drink on rides over 90 minutes.',
      template: EASY_POWER_RIDE,
      work: POWER.endurance,
      totalsMin: [
        30, 45, 60, 75, 90, 105, 120, 135, 150, 165, 180, 195, 210, 240, 270,
        300,
      ],
    }),
    defineFastFinish({
      title: 'Endurance with tempo finish',
      description:
        'Teaches you to push on tired legs. Hold back early and eat well, so that the last block is your strongest.',
      template: EASY_POWER_RIDE,
      work: POWER.endurance,
      finish: POWER.tempo,
      rows: [
        [60, 10],
        [75, 15],
        [90, 20],
        [120, 20],
        [150, 30],
        [180, 30],
        [210, 40],
        [240, 45],
      ],
    }),
    defineShortIntervals({
      title: 'Endurance with bursts',
      description:
        'Keeps some speed in your legs during base training. Spin up for each burst, then settle straight back.',
      template: STEADY_POWER_RIDE,
      work: POWER.shortAnaerobic,
      rest: POWER.endurance,
      rows: [
        [6, 15, 285],
        [9, 15, 285],
        [12, 15, 345],
        [6, 20, 580],
        [9, 20, 580],
        [12, 20, 580],
      ],
    }),
    defineStages({
      title: 'Aerobic build',
      description:
        'Practices pacing: three stages without a break, each a little harder than the last.',
      template: EASY_POWER_RIDE,
      efforts: [POWER.endurance, POWER.upperEndurance, POWER.tempo],
      rows: [
        [20, 10, 5],
        [25, 15, 10],
        [40, 25, 15],
        [55, 35, 20],
      ],
    }),
    defineContinuous({
      title: 'Endurance',
      description:
        'Builds your aerobic base at a talking pace. Ease off on climbs to keep your heart rate in the range.',
      template: EASY_HR_RIDE,
      work: RIDE_HR.endurance,
      totalsMin: [40, 55, 65, 80, 100, 115, 130, 145, 160, 175, 200, 220],
    }),
    defineIntervals({
      title: 'Aerobic blocks',
      description:
        'Lifts parts of a base ride to the top of the endurance range. Take two minutes to reach it each time.',
      template: EASY_HR_RIDE,
      work: RIDE_HR.upperEndurance,
      rest: RIDE_HR.endurance,
      rows: [
        [3, 8, 4],
        [3, 12, 5],
        [2, 20, 8],
        [4, 15, 5],
        [3, 25, 8],
      ],
    }),
  ],
};
