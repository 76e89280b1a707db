import {
  applyFixes,
  createFixes,
  repeatValue,
} from '../../../__tests__/support/recordingFixtures';
import {pauseRecording} from './transitions';

it.each([
  ['ride', 0.9, 'paused'],
  ['ride', 1.1, 'recording'],
  ['run', 1.9, 'paused'],
  ['run', 2.1, 'recording'],
])('leaves a %s after 3 s at %d km/h %s', (sport, speedKmh, expected) => {
  const fixes = createFixes([3, ...repeatValue(speedKmh / 3.6, 3)]);

  expect(applyFixes(fixes, {sport}).recording.status).toBe(expected);
});

it('does not pause a run during a 15 s gap in the fixes', () => {
  const fixes = createFixes(repeatValue(3, 40)).fill(undefined, 10, 25);

  expect(
    applyFixes(fixes, {sport: 'run'}).recording.activityStatistics.movingS,
  ).toBe(40);
});

it('does not pause when one fix at speed 0 precedes a gap', () => {
  const fixes = [...createFixes([8, 8, 0]), ...repeatValue(undefined, 10)];

  expect(applyFixes(fixes).recording.status).toBe('recording');
});

it('does not pause an indoor ride that has no speed source', () => {
  expect(
    applyFixes(repeatValue(undefined, 10), {sport: 'indoorRide'}).recording
      .status,
  ).toBe('recording');
});

it('resumes on the first fix with a clear speed', () => {
  expect(applyFixes(createFixes([8, 0, 0, 0, 0, 2])).recording.status).toBe(
    'recording',
  );
});

it('resumes at a slow walk once displacement rules out drift', () => {
  const fixes = createFixes([8, 0, 0, 0, ...repeatValue(0.6, 50)]);

  expect(applyFixes(fixes).recording.status).toBe('recording');
});

it('stays paused through movement after Pause was pressed during an auto-pause', () => {
  const autoPaused = applyFixes(createFixes([8, 0, 0, 0])).recording;
  const paused = pauseRecording(autoPaused, 'manual').recording;

  const {recording} = applyFixes(
    createFixes(repeatValue(8, 10), 8),
    {},
    paused,
  );

  expect(recording.status).toBe('paused');
});
