import {completeTask} from '../../task';
import {deriveSpeedsMs} from './deriveSpeedsMs';

/** Takes one cumulative distance a second, or `undefined` where none was measured. */
function deriveRunSpeedsMs(measuredDistancesM) {
  const records = measuredDistancesM.map((distanceM, t) => ({t, distanceM}));
  let lastM = 0;
  const distancesM = measuredDistancesM.map(
    distanceM => (lastM = distanceM ?? lastM),
  );
  return completeTask(deriveSpeedsMs(records, distancesM, 'run'));
}

it('averages the last five steps', () => {
  expect(deriveRunSpeedsMs([0, 9, 10, 12, 15, 19, 24]).at(-1)).toBe(3);
});

it('has no speed while a jump is among the last five steps', () => {
  const speedsMs = deriveRunSpeedsMs([
    0, 3, 6, 9, 12, 15, 45, 48, 51, 54, 57, 60,
  ]);

  expect(speedsMs.slice(5)).toEqual([3, ...Array(5).fill(undefined), 3]);
});

it('has no speed before five seconds have passed', () => {
  expect(deriveRunSpeedsMs([0, 9, 12, 15, 18]).at(-1)).toBeUndefined();
});

it('spreads the distance of a signal loss over its duration', () => {
  const distancesM = [0, ...Array(9).fill(undefined), 30];

  expect(deriveRunSpeedsMs(distancesM).at(-1)).toBe(3);
});

it('does not take an update every 5 s for a jump', () => {
  expect(deriveRunSpeedsMs([0, 0, 0, 0, 0, 15, 15]).at(-1)).toBe(3);
});
