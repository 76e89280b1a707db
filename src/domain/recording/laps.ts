import type {LapTrigger} from '../activity/activity';
import {EMPTY_STATISTICS, summarizeStatistics} from '../activity/statistics';
import {getEndT, type Recording, type RecordingUpdate} from './recording';

/** Does nothing if the current lap is empty, as after a double tap. */
export function completeLap(
  recording: Recording,
  trigger: LapTrigger,
): RecordingUpdate {
  const {lapStatistics, lapCount, lapStartT: startT} = recording;
  if (lapStatistics.movingS === 0) {
    return {recording, events: []};
  }
  const endT = getEndT(recording);
  const lap = {...summarizeStatistics(lapStatistics), startT, endT, trigger};
  return {
    recording: {
      ...recording,
      lapCount: lapCount + 1,
      lapStartT: endT,
      autoLapOriginM: recording.sample.distanceM,
      lapStatistics: EMPTY_STATISTICS,
      lastLapStatistics: lapStatistics,
    },
    events: [{type: 'lapCompleted', lap, lapIndex: lapCount}],
  };
}

export function applyAutoLap(
  recording: Recording,
  lapDistanceM: number | undefined,
): RecordingUpdate {
  const {distanceM} = recording.sample;
  const coveredM = distanceM - recording.autoLapOriginM;
  if (lapDistanceM === undefined || coveredM < lapDistanceM) {
    return {recording, events: []};
  }
  const update = completeLap(recording, 'distance');
  // The overshoot counts toward the next lap, so that laps do not drift.
  const autoLapOriginM = distanceM - (coveredM % lapDistanceM);
  return {...update, recording: {...update.recording, autoLapOriginM}};
}
