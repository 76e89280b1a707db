import fc from 'fast-check';
import {createFix} from '../../../__tests__/support/recordingFixtures';
import {listIntervals, summarizeIntervals} from '../activity/sampleStream';
import {summarizeStatistics} from '../activity/statistics';
import {completeTask} from '../task';
import {advanceRecording} from './advanceRecording';
import {chainUpdate, INITIAL_RECORDING} from './recording';
import {finishRecording, pauseRecording, resumeRecording} from './transitions';

const OPTIONS = {
  sport: 'ride',
  athlete: {weightKg: 70},
  isAutoPauseEnabled: true,
};
const COMMANDS = {
  pause: recording => pauseRecording(recording, 'manual'),
  resume: resumeRecording,
  finish: finishRecording,
};

const movements = fc.record({
  durationS: fc.constantFrom(1, 1, 1, 1, 2, 8, 400),
  speedMs: fc.constantFrom(0, 0, 8),
  hasFix: fc.constantFrom(true, true, true, false),
  sensors: fc.record(
    {hr: fc.nat(200), powerW: fc.nat(900)},
    {requiredKeys: []},
  ),
});
const inputLists = fc.array(
  fc.oneof(
    {arbitrary: movements, weight: 10},
    fc.constantFrom('pause', 'resume', 'resume', 'finish'),
  ),
  {maxLength: 60, size: 'max'},
);

function applyInputs(inputs) {
  let northM = 0;
  function applyMovement(recording, {durationS, speedMs, hasFix, sensors}) {
    const t = recording.sample.t + durationS;
    northM += speedMs * durationS;
    const fix = hasFix
      ? createFix(northM, {speedMs, timeS: t, ele: northM / 20})
      : undefined;
    return advanceRecording(recording, {t, fix, sensors}, OPTIONS);
  }
  return inputs.reduce(
    (update, input) =>
      chainUpdate(
        update,
        typeof input === 'string'
          ? COMMANDS[input]
          : recording => applyMovement(recording, input),
      ),
    {recording: INITIAL_RECORDING, events: []},
  );
}

it('has the same totals as a replay of its samples', () => {
  fc.assert(
    fc.property(inputLists, inputs => {
      const {recording, events} = applyInputs(inputs);
      const samples = events.flatMap(event => event.interval?.sample ?? []);
      const pauses = events.flatMap(event => event.pause ?? []);

      const intervals = completeTask(listIntervals(samples, pauses, OPTIONS));

      expect(completeTask(summarizeIntervals(intervals))).toEqual(
        summarizeStatistics(recording.activityStatistics),
      );
    }),
  );
});
