import {FitWriter} from '@markw65/fit-file-writer';
import type {Pause, Sample} from '../../activity/activity';
import type {SavedActivityData} from '../../activity/activityData';
import {type Task, visitItems} from '../../task';
import {convertToUnixS} from '../activity/fileActivity';
import {writeAttachment} from './fitAttachment';
import {
  createRecordFields,
  createSummaryFields,
  encodeString,
} from './fitFields';
import {DEVELOPER_FIELDS} from './fitFormat';

/** 1989-12-31T00:00:00Z in Unix seconds. */
const FIT_EPOCH_S = 631_065_600;
/** The 16 bytes that identify the author of the developer fields. */
const APPLICATION_ID = Array.from('switchback.app.1', character =>
  character.charCodeAt(0),
);
const TIMER_TRIGGERS = {manual: 0, auto: 1};
const LAP_TRIGGERS = {
  manual: 'manual',
  distance: 'distance',
  workoutStep: 'time',
  finish: 'session_end',
} as const;
const SPORT_FIELDS = {
  ride: {sport: 'cycling', sub_sport: 'generic'},
  run: {sport: 'running', sub_sport: 'generic'},
  indoorRide: {sport: 'cycling', sub_sport: 'indoor_cycling'},
} as const;

class ActivityWriter {
  readonly writer = new FitWriter({noCompressedTimestamps: true});
  private readonly startTime: number;

  constructor(private readonly data: SavedActivityData) {
    this.startTime = convertToUnixS(data.activity.startedAt) - FIT_EPOCH_S;
  }

  writeHeader(): void {
    this.writer.writeMessage('file_id', {
      type: 'activity',
      manufacturer: 'development',
      product: 1,
      serial_number: 1,
      time_created: this.startTime,
      product_name: encodeString('Switchback'),
    });
    this.writer.writeMessage('developer_data_id', {
      developer_data_index: 0,
      application_id: APPLICATION_ID,
    });
    for (const {number, name, type} of Object.values(DEVELOPER_FIELDS)) {
      this.writer.writeMessage('field_description', {
        developer_data_index: 0,
        field_definition_number: number,
        field_name: encodeString(name),
        fit_base_type_id: type,
      });
    }
  }

  *writeRecords(): Task<void> {
    const {activity, samples, pauses} = this.data;
    let pauseIndex = 0;
    this.writeTimerEvent('start', 0, 'manual');
    yield* visitItems(samples, sample => {
      while (pauses[pauseIndex]?.endT < sample.t) {
        const {startT, endT, trigger} = pauses[pauseIndex++];
        this.writeTimerEvent('stop_all', startT, trigger);
        this.writeTimerEvent('start', endT, trigger);
      }
      this.writeRecord(sample);
    });
    this.writeTimerEvent('stop_all', activity.elapsedS, 'manual');
  }

  writeLaps(): void {
    const {sport, elapsedS} = this.data.activity;
    this.data.laps.forEach((lap, index) =>
      this.writer.writeMessage('lap', {
        ...createSummaryFields(lap, sport, {
          startTime: this.startTime + lap.startT,
          endTime: this.startTime + Math.min(lap.endT, elapsedS),
        }),
        ...SPORT_FIELDS[sport],
        message_index: {value: index},
        event: 'lap',
        event_type: 'stop',
        lap_trigger: LAP_TRIGGERS[lap.trigger],
      }),
    );
  }

  writeTotals(): void {
    const {startTime} = this;
    const {activity, laps} = this.data;
    const endTime = startTime + activity.elapsedS;
    const name = encodeString(activity.name);
    this.writer.writeMessage(
      'session',
      {
        ...createSummaryFields(activity, activity.sport, {startTime, endTime}),
        ...SPORT_FIELDS[activity.sport],
        message_index: {value: 0},
        event: 'session',
        event_type: 'stop',
        trigger: 'activity_end',
        first_lap_index: 0,
        num_laps: laps.length,
      },
      [{field_num: DEVELOPER_FIELDS.name.number, value: name}],
    );
    this.writer.writeMessage('activity', {
      timestamp: endTime,
      local_timestamp: endTime + activity.utcOffsetMin * 60,
      total_timer_time: activity.movingS,
      num_sessions: 1,
      type: 'manual',
      event: 'activity',
      event_type: 'stop',
    });
  }

  private writeRecord(sample: Sample): void {
    const {t, eleAccuracyM: value} = sample;
    this.writer.writeMessage(
      'record',
      createRecordFields(sample, this.data.activity.sport, this.startTime + t),
      value === undefined
        ? null
        : [{field_num: DEVELOPER_FIELDS.eleAccuracyM.number, value}],
    );
  }

  private writeTimerEvent(
    type: 'start' | 'stop_all',
    t: number,
    trigger: Pause['trigger'],
  ): void {
    this.writer.writeMessage('event', {
      timestamp: this.startTime + t,
      event: 'timer',
      event_type: type,
      data: TIMER_TRIGGERS[trigger],
    });
  }
}

/** The same data gives the same bytes, so a service can detect a duplicate by its hash. */
export function* writeFit(
  data: SavedActivityData,
  attachmentChunks: readonly Uint8Array[] = [],
): Task<Uint8Array> {
  const activityWriter = new ActivityWriter(data);
  activityWriter.writeHeader();
  yield* activityWriter.writeRecords();
  activityWriter.writeLaps();
  activityWriter.writeTotals();
  yield* writeAttachment(activityWriter.writer, attachmentChunks);
  const {buffer, byteLength} = activityWriter.writer.finish();
  // axios sends the whole buffer of a view, so the unused capacity is cut off.
  return new Uint8Array(buffer.slice(0, byteLength));
}
