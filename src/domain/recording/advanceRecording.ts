import type {Sample} from '../activity/activity';
import {advanceSampleStream} from '../activity/sampleStream';
import {addInterval} from '../activity/statistics';
import {AUTO_PAUSE_DELAY_S, countStoppedS, hasResumedMoving} from './autoPause';
import {EMPTY_GPS_ODOMETER} from './gpsOdometer';
import {applyAutoLap} from './laps';
import {measureMotion, type Motion} from './motion';
import type {Readings} from './readings';
import {
  chainUpdate,
  type Recording,
  type RecordingEvent,
  type RecordingOptions,
  type RecordingUpdate,
} from './recording';
import {pauseRecording, resumeRecording} from './transitions';

/** A longer time without the process running is not part of the activity. */
const MAX_INTERRUPTION_S = 5 * 60;
/** A reading does not stand for a longer time than this before it. */
export const MAX_READING_SPAN_S = 5;
/** After this long without a fix in a pause, the athlete may have taken a train. */
const MAX_PAUSED_FIX_GAP_S = 60;

interface Step {
  readings: Readings;
  motion: Motion;
  options: RecordingOptions;
}

function createSample({readings, motion}: Step, distanceM: number): Sample {
  const {hr, powerW, estPowerW, cadence, radarCars, passedCarCount} =
    readings.sensors;
  return {
    t: readings.t,
    distanceM,
    lat: motion.fix?.lat,
    lon: motion.fix?.lon,
    ele: motion.fix?.ele,
    eleAccuracyM: motion.fix?.eleAccuracyM,
    speedMs: motion.speedMs,
    hr,
    powerW,
    estPowerW,
    cadence,
    radarCars,
    passedCarCount,
  };
}

function listGapEvents(recording: Recording, sample: Sample): RecordingEvent[] {
  const start = recording.lastMeasuredSample;
  if (
    start === undefined ||
    start.t === recording.sample.t ||
    sample.distanceM === start.distanceM
  ) {
    return [];
  }
  const gap = {
    startT: start.t,
    endT: sample.t,
    startDistanceM: start.distanceM,
    speedMs: (sample.distanceM - start.distanceM) / (sample.t - start.t),
  };
  return [{type: 'gapBridged', gap}];
}

function addSample(recording: Recording, step: Step): RecordingUpdate {
  const {motion, options} = step;
  const distanceM = recording.sample.distanceM + motion.addedDistanceM;
  const sample = createSample(step, distanceM);
  const {stream, interval} = advanceSampleStream(
    recording.stream,
    {sample, durationS: sample.t - recording.sample.t},
    options,
  );
  return {
    recording: {
      ...recording,
      sample,
      stream,
      odometer: motion.odometer,
      sensorOdometer: motion.sensorOdometer,
      lastMeasuredSample: motion.isMeasured
        ? {t: sample.t, distanceM}
        : recording.lastMeasuredSample,
      stoppedS: countStoppedS(recording.stoppedS, motion, options.sport),
      activityStatistics: addInterval(recording.activityStatistics, interval),
      lapStatistics: addInterval(recording.lapStatistics, interval),
    },
    events: [
      {type: 'sampleAdded', interval},
      ...listGapEvents(recording, sample),
    ],
  };
}

function advanceActive(recording: Recording, step: Step): RecordingUpdate {
  const {isAutoPauseEnabled, autoLapDistanceM} = step.options;
  const update = chainUpdate(addSample(recording, step), current =>
    applyAutoLap(current, autoLapDistanceM),
  );
  return isAutoPauseEnabled && update.recording.stoppedS >= AUTO_PAUSE_DELAY_S
    ? chainUpdate(update, current => pauseRecording(current, 'auto'))
    : update;
}

function advancePaused(recording: Recording, step: Step): RecordingUpdate {
  const {readings, motion, options} = step;
  const shouldResume =
    recording.pause?.trigger === 'auto' &&
    (!options.isAutoPauseEnabled || hasResumedMoving(motion, options.sport));
  if (shouldResume) {
    // The second in which movement was detected is already moving time.
    const sample = {...recording.sample, t: readings.t - 1};
    return chainUpdate(resumeRecording({...recording, sample}), current =>
      advanceActive(current, step),
    );
  }
  const sample = createSample(step, recording.sample.distanceM);
  const {odometer, sensorOdometer} = motion;
  return {
    recording: {...recording, sample, odometer, sensorOdometer},
    events: [],
  };
}

function applyReadings(
  recording: Recording,
  readings: Readings,
  options: RecordingOptions,
): RecordingUpdate {
  const {status, odometer, sensorOdometer, sample} = recording;
  const isActive = status === 'recording';
  const lastFixS = odometer.recentFixes.at(-1)?.timeS ?? 0;
  const isPositionLost =
    !isActive && readings.t - lastFixS > MAX_PAUSED_FIX_GAP_S;
  const previous = {
    t: sample.t,
    odometer: isPositionLost ? EMPTY_GPS_ODOMETER : odometer,
    sensorOdometer,
  };
  const motion = measureMotion(previous, readings, options.sport);
  const step = {readings, motion, options};
  return isActive
    ? advanceActive(recording, step)
    : advancePaused(recording, step);
}

/** Advances to the second `readings.t`, which may be several seconds ahead. */
export function advanceRecording(
  recording: Recording,
  readings: Readings,
  options: RecordingOptions,
): RecordingUpdate {
  const durationS = readings.t - recording.sample.t;
  let update: RecordingUpdate = {recording, events: []};
  if (durationS <= 0) {
    return update;
  }
  if (durationS > MAX_INTERRUPTION_S) {
    update = pauseRecording(recording, 'manual');
  }
  if (durationS > MAX_READING_SPAN_S) {
    update = chainUpdate(update, current =>
      applyReadings(current, {t: readings.t - 1, sensors: {}}, options),
    );
  }
  return chainUpdate(update, current =>
    applyReadings(current, readings, options),
  );
}
