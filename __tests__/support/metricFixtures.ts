import {LiveAnalyzer} from '../../src/domain/metrics/analysis/liveAnalyzer';
import {getMetric} from '../../src/domain/metrics/catalog';
import {completeLap} from '../../src/domain/recording/laps';
import {
  chainUpdate,
  INITIAL_RECORDING,
} from '../../src/domain/recording/recording';
import {
  pauseRecording,
  resumeRecording,
} from '../../src/domain/recording/transitions';
import {applyReadings, createFix, repeatValue} from './recordingFixtures';

const START_ELE_M = 500;

const COMMANDS = {
  lap: recording => completeLap(recording, 'manual'),
  pause: recording => pauseRecording(recording, 'manual'),
  resume: resumeRecording,
};

/** Constant readings. With `speedMs`, the athlete moves north from `ORIGIN` at 500 m. */
interface Phase {
  durationS: number;
  speedMs?: number;
  gradePct?: number;
  hr?: number;
  powerW?: number;
  estPowerW?: number;
  cadence?: number;
}

/** Records `steps` without a phone, and returns a function that reads a metric's final value. */
export function simulateMetrics(
  steps: (Phase | keyof typeof COMMANDS)[],
  {sport = 'ride', athlete = {}, ...contextValues} = {},
) {
  const activity = {
    sport,
    athlete: {weightKg: 80, ...athlete},
    utcOffsetMin: 120,
  };
  const options = {...activity, isAutoPauseEnabled: false};
  let northM = 0;
  let ele = START_ELE_M;

  function createReadings({speedMs, gradePct = 0, ...sensors}: Phase) {
    if (speedMs === undefined) {
      return {sensors};
    }
    northM += speedMs;
    ele += (speedMs * gradePct) / 100;
    return {sensors, fix: createFix(northM, {speedMs, ele})};
  }

  function applyStep(recording, step) {
    return typeof step === 'string'
      ? COMMANDS[step](recording)
      : applyReadings(
          repeatValue(step, step.durationS).map(createReadings),
          options,
          recording,
        );
  }

  const {recording, events} = steps.reduce(
    (update, step) => chainUpdate(update, current => applyStep(current, step)),
    {recording: INITIAL_RECORDING, events: []},
  );
  const analyzer = new LiveAnalyzer(activity);
  events
    .filter(({type}) => type === 'sampleAdded')
    .forEach(({interval}) => analyzer.addInterval(interval));
  const context = {
    activity,
    recording,
    analysis: analyzer.getAnalysis(),
    ...contextValues,
  };
  return (metricKey: string) => getMetric(metricKey).getValue(context);
}

/** Declares one test per metric. A value is `expected`, or `[expected, tolerance]`. */
export function testMetricValues(readValue, expectedValues) {
  it.each(Object.entries(expectedValues))(
    'calculates %s as %j',
    (metricKey, entry) => {
      const [expected, tolerance = 0.005] = [entry].flat();

      expect(readValue(metricKey)).toBeGreaterThanOrEqual(expected - tolerance);
      expect(readValue(metricKey)).toBeLessThanOrEqual(expected + tolerance);
    },
  );
}
