import type {Pause} from '../activity/activity';
import {getCurrentFix, restartGpsOdometer} from './gpsOdometer';
import {getEndT, type Recording, type RecordingUpdate} from './recording';

/** A manual pause takes over an automatic one, so that movement cannot end it. */
export function pauseRecording(
  recording: Recording,
  trigger: Pause['trigger'],
): RecordingUpdate {
  if (recording.pause?.trigger === 'manual') {
    return {recording, events: []};
  }
  const pause = {startT: getEndT(recording), trigger};
  return {
    recording: {...recording, status: 'paused', pause},
    events: [{type: 'paused', trigger}],
  };
}

/** Distance covered during the pause is not counted. */
export function resumeRecording(recording: Recording): RecordingUpdate {
  if (recording.pause === undefined) {
    return {recording, events: []};
  }
  const {t, distanceM} = recording.sample;
  return {
    recording: {
      ...recording,
      status: 'recording',
      pause: undefined,
      stoppedS: 0,
      lastMeasuredSample: {t, distanceM},
      odometer: restartGpsOdometer(getCurrentFix(recording.odometer, t)),
      sensorOdometer: {...recording.sensorOdometer, gpsLeadM: 0},
      // Smoothed speed and pace must not include the stop before the pause.
      stream: {...recording.stream, speedWindow: []},
    },
    events: [{type: 'resumed', pause: {...recording.pause, endT: t}}],
  };
}

export function finishRecording(recording: Recording): RecordingUpdate {
  if (recording.status === 'finished') {
    return {recording, events: []};
  }
  const pausedRecording = pauseRecording(recording, 'manual').recording;
  return {
    recording: {...pausedRecording, status: 'finished'},
    events: [{type: 'finished'}],
  };
}
