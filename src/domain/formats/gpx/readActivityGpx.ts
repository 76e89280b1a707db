import sortBy from 'lodash/sortBy';
import type {Pause} from '../../activity/activity';
import type {Sport} from '../../sport';
import {scaleProgress, type Task} from '../../task';
import type {FileActivity, FileRecord} from '../activity/fileActivity';
import {findStops} from '../activity/findStops';
import {createTextDecoder} from '../createTextDecoder';
import {ImportError} from '../importError';
import {readXml} from '../readXml';
import {ActivityGpxHandler, type TimedTrack} from './activityGpxHandler';
import {assertGpxContent} from './gpxFormat';
import {removePlaceholderElevations} from './removePlaceholderElevations';
import {repairTimes} from './repairTimes';

/** A track's type is free text. Strava used to write 1 for a ride and 9 for a run. */
const SPORT_PATTERNS: [Sport, RegExp][] = [
  ['run', /run|jog|^9$/i],
  ['indoorRide', /(virtual|indoor).?(ride|cycling)/i],
  ['ride', /cycl|bik|ride|mtb|^1$/i],
];
const OTHER_SPORT_PATTERN = /walk|hik|swim|ski|skat|rowing|paddl|kayak/i;
const HEAD_BYTES = 256 * 1024;
const TRACK_POINT_PATTERN = /trkpt\s[^]*?trkpt/;

/** Reads only the first track point. */
export function hasTimedTrack(bytes: Uint8Array): boolean {
  const head = createTextDecoder(bytes).decode(bytes.subarray(0, HEAD_BYTES));
  return head.match(TRACK_POINT_PATTERN)?.[0].includes('time>') ?? false;
}

/** The time between two segments is a pause, as is a stop within one. */
function* inferPauses(segments: FileRecord[][]): Task<Pause[]> {
  const pauses: Pause[] = [];
  let previousT: number | undefined;
  const filledSegments = segments.filter(({length}) => length > 0);
  for (const segment of sortBy(filledSegments, ([{t}]) => t)) {
    if (previousT !== undefined) {
      pauses.push({startT: previousT, endT: segment[0].t, trigger: 'manual'});
    }
    pauses.push(...(yield* findStops(segment)));
    previousT = segment[segment.length - 1].t;
  }
  return pauses;
}

function* convertTrack(
  {name, desc, type = '', segments: listedSegments, timer}: TimedTrack,
  documentName?: string,
): Task<FileActivity> {
  const segments: FileRecord[][] = [];
  for (const segment of listedSegments) {
    segments.push(yield* repairTimes(segment));
  }
  return {
    sport: SPORT_PATTERNS.find(([, pattern]) => pattern.test(type))?.[0],
    name: name || documentName,
    notes: desc,
    records: yield* removePlaceholderElevations(segments.flat()),
    ...(timer ?? {pauses: yield* inferPauses(segments), laps: []}),
  };
}

/** Returns each track that has times and is not of another sport. Throws `ImportError`. */
export function* readActivityGpx(bytes: Uint8Array): Task<FileActivity[]> {
  assertGpxContent(bytes);
  const handler = new ActivityGpxHandler();
  yield* scaleProgress(readXml(bytes, handler), 0, 0.95);
  const tracks = handler.tracks.filter(({segments}) =>
    segments.some(({length}) => length > 0),
  );
  if (tracks.length === 0) {
    throw new ImportError(handler.hasPoints ? 'noTimes' : 'noTrack');
  }
  const activities: FileActivity[] = [];
  for (const track of tracks) {
    if (!OTHER_SPORT_PATTERN.test(track.type ?? '')) {
      const conversion = convertTrack(track, handler.documentName);
      activities.push(yield* scaleProgress(conversion, 0.95, 1));
    }
  }
  if (activities.length === 0) {
    const sport = String(tracks[0].type).slice(0, 30);
    throw new ImportError('unsupportedSport', {sport});
  }
  return activities;
}
