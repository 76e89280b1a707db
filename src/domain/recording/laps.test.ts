import {
  applyFixes,
  createFixes,
  repeatValue,
} from '../../../__tests__/support/recordingFixtures';
import {completeLap} from './laps';

it('completes auto-laps without accumulating their overshoot', () => {
  // 9 m per second never lands on a multiple of 100 m before 900 m.
  const {events} = applyFixes(createFixes(repeatValue(9, 60)), {
    autoLapDistanceM: 100,
  });

  expect(events.flatMap(event => event.lap?.endT ?? [])).toEqual([
    13, 24, 35, 46, 57,
  ]);
});

it('measures the next auto-lap from a manual lap', () => {
  const options = {autoLapDistanceM: 100};
  const firstPart = applyFixes(
    createFixes(repeatValue(9, 9)),
    options,
  ).recording;
  const afterLap = completeLap(firstPart, 'manual').recording;

  const {recording} = applyFixes(
    createFixes(repeatValue(9, 11), 81),
    options,
    afterLap,
  );

  expect(recording.lapCount).toBe(1);
});

it('ignores a second press of Lap within the same second', () => {
  const afterLap = completeLap(
    applyFixes(createFixes([8, 8])).recording,
    'manual',
  ).recording;

  expect(completeLap(afterLap, 'manual').events).toEqual([]);
});
