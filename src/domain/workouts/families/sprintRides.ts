import {POWER, RIDE_HR} from '../series/efforts';
import {defineShortIntervals} from '../series/patterns';
import type {Family} from '../series/series';
import {createRest, createWork} from '../series/steps';
import {HARD_HR_RIDE, HARD_POWER_RIDE} from '../series/templates';

export const SPRINT_RIDES: Family = {
  sport: 'ride',
  goal: 'sprints',
  series: [
    defineShortIntervals({
      title: 'Sprints',
      description:
        'Raises your peak power. Go all out from a rolling start on a clear road, and rest until you feel ready again.',
      template: HARD_POWER_RIDE,
      work: POWER.sprint,
      rows: [
        [4, 10, 230],
        [6, 10, 230],
        [8, 10, 230],
        [10, 10, 230],
        [4, 15, 285],
        [6, 15, 285],
        [8, 15, 285],
        [4, 20, 340],
        [6, 20, 340],
        [4, 30, 390],
        [6, 30, 390],
      ],
    }),
    defineShortIntervals({
      title: 'Standing starts',
      description:
        'Builds the force for a sharp jump. Slow to walking pace in a big gear, then drive it up to speed out of the saddle.',
      template: HARD_POWER_RIDE,
      work: POWER.sprint,
      rows: [
        [4, 12, 288],
        [6, 12, 288],
        [8, 12, 288],
      ],
    }),
    {
      description:
        'Rehearses the end of a race: a hard lead-out, then a 15-second sprint on tired legs.',
      template: HARD_POWER_RIDE,
      formatName: (repeat, leadOutMin) =>
        `Lead-out sprints ${repeat} × ${leadOutMin}`,
      createMainSet: (repeat, leadOutMin) => [
        {
          repeat,
          steps: [
            createWork(leadOutMin, POWER.over),
            createWork(0.25, POWER.sprint),
            createRest(5.75, POWER.recovery),
          ],
        },
      ],
      rows: [
        [4, 1],
        [6, 1],
        [4, 2],
        [5, 2],
        [4, 3],
      ],
    },
    defineShortIntervals({
      title: 'Sprints',
      description:
        'Raises your top speed. Sprint all out, then let your heart rate settle before the next one.',
      template: HARD_HR_RIDE,
      work: RIDE_HR.freeMaximum,
      rows: [
        [5, 10, 230],
        [8, 10, 230],
        [5, 15, 285],
        [7, 15, 285],
        [5, 20, 340],
      ],
    }),
  ],
};
