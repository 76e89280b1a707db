import type {Sample} from '../../activity/activity';
import {
  convertToUnixS,
  type FileActivity,
  type FileRecord,
} from '../activity/fileActivity';
import {ImportError} from '../importError';
import type {XmlHandler} from '../readXml';
import {parseGpxNumber, parseGpxPosition} from './gpxFormat';

/** Route planners count their estimated times from 1970. */
const MIN_TIME_S = convertToUnixS('1990-01-01T00:00:00Z');
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d)?)(?:[.,]\d+)? ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Element names of the Garmin, Strava, Cluetrust, Apple and our own extensions. */
const FIELDS_BY_ELEMENT = new Map<string, keyof Sample>([
  ['ele', 'ele'],
  ['vAcc', 'eleAccuracyM'],
  ['distance', 'distanceM'],
  ['speed', 'speedMs'],
  ['hr', 'hr'],
  ['heartrate', 'hr'],
  ['cad', 'cadence'],
  ['cadence', 'cadence'],
  ['power', 'powerW'],
  ['PowerInWatts', 'powerW'],
]);

type Attributes = Partial<Record<string, string>>;

export interface TimedTrack {
  name?: string;
  desc?: string;
  type?: string;
  /** The points that have a time, by `trkseg`. */
  segments: FileRecord[][];
  /** Present in this app's exports. */
  timer?: Pick<FileActivity, 'startT' | 'utcOffsetMin' | 'pauses' | 'laps'>;
}

/** GPX defines a time without an offset as UTC, whereas `Date` would take it as local. */
function parseTimeS(text: string): number {
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] =
    text.match(TIME_PATTERN) ?? [];
  const timeS = date
    ? convertToUnixS(`${date}T${time}${offsetHours}:${offsetMinutes}`)
    : NaN;
  if (Number.isNaN(timeS)) {
    throw new ImportError('invalidValue', {
      field: 'time',
      value: text.slice(0, 30),
    });
  }
  return timeS;
}

export class ActivityGpxHandler implements XmlHandler {
  documentName?: string;
  hasPoints = false;
  readonly tracks: TimedTrack[] = [];
  private track: TimedTrack = {segments: []};
  private point?: FileRecord;

  onOpenElement: XmlHandler['onOpenElement'] = (
    name,
    getAttributes,
    parentName,
  ) => {
    if (name === 'trkpt') {
      this.hasPoints = true;
      this.point = {t: 0, ...parseGpxPosition(getAttributes())};
    } else if (name === 'rtept') {
      this.hasPoints = true;
    } else if (name === 'trkseg') {
      this.track.segments.push([]);
    } else if (name === 'trk') {
      this.track = {segments: [[]]};
      this.tracks.push(this.track);
    } else if (!this.point && (name === 'timer' || parentName === 'timer')) {
      this.readTimerElement(name, getAttributes());
    }
  };

  onCloseElement: XmlHandler['onCloseElement'] = (
    name,
    getText,
    parentName,
  ) => {
    const text = getText();
    if (this.point) {
      this.readPointElement(this.point, name, text);
    } else if (name === 'name' && parentName === 'metadata') {
      this.documentName = text;
    } else if (
      parentName === 'trk' &&
      (name === 'name' || name === 'desc' || name === 'type')
    ) {
      this.track[name] = text;
    }
  };

  private readPointElement(
    point: FileRecord,
    name: string,
    text: string,
  ): void {
    const field = FIELDS_BY_ELEMENT.get(name);
    if (field) {
      const value = parseGpxNumber(text);
      if (Number.isFinite(value)) {
        point[field] = value;
      }
    } else if (name === 'time' && text) {
      point.t = parseTimeS(text);
    } else if (name === 'trkpt') {
      if (point.t >= MIN_TIME_S) {
        this.track.segments.at(-1)?.push(point);
      }
      this.point = undefined;
    }
  }

  private readTimerElement(name: string, attributes: Attributes): void {
    const {start, end, trigger, utcOffsetMin} = attributes;
    const [startT, endT] = [Number(start), Number(end)];
    if (name === 'timer' && startT >= MIN_TIME_S) {
      this.track.timer = {
        startT,
        utcOffsetMin: Number(utcOffsetMin) || 0,
        pauses: [],
        laps: [],
      };
    } else if (name === 'pause' && endT >= startT) {
      this.track.timer?.pauses.push({
        startT,
        endT,
        trigger: trigger === 'auto' ? trigger : 'manual',
      });
    } else if (name === 'lap') {
      const isAutomatic = trigger === 'distance' || trigger === 'workoutStep';
      this.track.timer?.laps.push({
        endT,
        trigger: isAutomatic ? trigger : 'manual',
      });
    }
  }
}
