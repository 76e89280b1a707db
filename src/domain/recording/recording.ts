import type {Lap, Pause, Sample} from '../activity/activity';
import {
  EMPTY_SAMPLE_STREAM,
  type SampleStream,
  type StreamOptions,
} from '../activity/sampleStream';
import {
  EMPTY_STATISTICS,
  type Interval,
  type Statistics,
} from '../activity/statistics';
import {EMPTY_GPS_ODOMETER, type GpsOdometer} from './gpsOdometer';
import {INITIAL_SENSOR_ODOMETER, type SensorOdometer} from './sensorOdometer';

/** A `finished` recording awaits Save or Discard, and can still be resumed. */
export type RecordingStatus = 'recording' | 'paused' | 'finished';

export interface RecordingOptions extends StreamOptions {
  isAutoPauseEnabled: boolean;
  autoLapDistanceM?: number;
}

/**
 * The state of an activity in progress. It has a constant size and is stored as
 * JSON every second, so every field must survive `JSON.stringify`.
 */
export interface Recording {
  status: RecordingStatus;
  /** Present unless `status` is `recording`. */
  pause?: Omit<Pause, 'endT'>;
  /** The latest readings. They stay current during a pause. */
  sample: Sample;
  /** The last stored sample that had a speed; a GPS gap starts there. */
  lastMeasuredSample?: Pick<Sample, 't' | 'distanceM'>;
  /** Consecutive readings below the auto-pause threshold. */
  stoppedS: number;
  odometer: GpsOdometer;
  sensorOdometer: SensorOdometer;
  stream: SampleStream;
  /** The number of completed laps. */
  lapCount: number;
  lapStartT: number;
  /** The activity distance from which the next auto-lap is measured. */
  autoLapOriginM: number;
  activityStatistics: Statistics;
  lapStatistics: Statistics;
  lastLapStatistics?: Statistics;
}

/** A span without a speed source. Its distance is known only at its end. */
export interface Gap {
  startT: number;
  endT: number;
  startDistanceM: number;
  speedMs: number;
}

export type RecordingEvent =
  | {type: 'sampleAdded'; interval: Interval}
  | {type: 'gapBridged'; gap: Gap}
  | {type: 'lapCompleted'; lap: Lap; lapIndex: number}
  | {type: 'paused'; trigger: Pause['trigger']}
  | {type: 'resumed'; pause: Pause}
  | {type: 'finished'};

export interface RecordingUpdate {
  recording: Recording;
  events: RecordingEvent[];
}

export const INITIAL_RECORDING: Recording = {
  status: 'recording',
  sample: {t: 0, distanceM: 0},
  stoppedS: 0,
  odometer: EMPTY_GPS_ODOMETER,
  sensorOdometer: INITIAL_SENSOR_ODOMETER,
  stream: EMPTY_SAMPLE_STREAM,
  lapCount: 0,
  lapStartT: 0,
  autoLapOriginM: 0,
  activityStatistics: EMPTY_STATISTICS,
  lapStatistics: EMPTY_STATISTICS,
};

/** Applies `transition` to the result of `update` and joins their events. */
export function chainUpdate(
  update: RecordingUpdate,
  transition: (recording: Recording) => RecordingUpdate,
): RecordingUpdate {
  const {recording, events} = transition(update.recording);
  return {recording, events: [...update.events, ...events]};
}

/** Returns the `t` of the last recorded second, ignoring a trailing pause. */
export function getEndT({pause, sample}: Recording): number {
  return pause?.startT ?? sample.t;
}
