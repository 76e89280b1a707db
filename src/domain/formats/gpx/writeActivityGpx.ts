import {strToU8} from 'fflate';
import chunk from 'lodash/chunk';
import type {Sample} from '../../activity/activity';
import type {SavedActivityData} from '../../activity/activityData';
import {type GeoPoint, hasPosition} from '../../geo/point';
import type {Sport} from '../../sport';
import type {Task} from '../../task';
import {
  convertToFileCadence,
  convertToUnixS,
  formatUnixTime,
} from '../activity/fileActivity';
import {escapeXml} from '../xmlText';

const POINTS_PER_CHUNK = 200;
const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Switchback" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1"
 xmlns:gpxpx="http://www.garmin.com/xmlschemas/PowerExtension/v1"
 xmlns:switchback="urn:switchback:gpx:1">
`;

/** Empty for absent or empty content, which must be escaped already. */
function formatElement(name: string, content: string | number = ''): string {
  return content === '' ? '' : `<${name}>${content}</${name}>`;
}

function formatReadings(sample: Sample, sport: Sport): string {
  const cadence = convertToFileCadence(sample.cadence, sport);
  return (
    formatElement(
      'gpxtpx:TrackPointExtension',
      formatElement('gpxtpx:hr', sample.hr) +
        formatElement('gpxtpx:cad', cadence && Math.floor(cadence)),
    ) +
    formatElement('gpxpx:PowerInWatts', sample.powerW) +
    // gpxtpx:cad is an integer, which cannot hold an odd number of steps.
    formatElement(
      'switchback:cadence',
      Number.isInteger(cadence) ? '' : cadence,
    ) +
    formatElement('switchback:distance', sample.distanceM.toFixed(2)) +
    formatElement('switchback:speed', sample.speedMs?.toFixed(3)) +
    formatElement('switchback:vAcc', sample.eleAccuracyM?.toFixed(1))
  );
}

function formatPoint(
  sample: Sample & GeoPoint,
  sport: Sport,
  startS: number,
): string {
  return (
    `<trkpt lat="${sample.lat.toFixed(7)}" lon="${sample.lon.toFixed(7)}">` +
    formatElement('ele', sample.ele?.toFixed(2)) +
    formatElement('time', formatUnixTime(startS + sample.t)) +
    formatElement('extensions', formatReadings(sample, sport)) +
    '</trkpt>\n'
  );
}

/** GPX has no elements for the timer or for laps. Times are in Unix seconds. */
function formatTimer(
  {activity, pauses, laps}: SavedActivityData,
  startS: number,
): string {
  return [
    `<switchback:timer start="${startS}" utcOffsetMin="${activity.utcOffsetMin}">`,
    ...pauses.map(
      ({startT, endT, trigger}) =>
        `<switchback:pause start="${startS + startT}" end="${startS + endT}" trigger="${trigger}"/>`,
    ),
    ...laps.map(
      ({endT, trigger}) =>
        `<switchback:lap end="${startS + endT}" trigger="${trigger}"/>`,
    ),
    '</switchback:timer>',
  ].join('\n');
}

function formatHeader(data: SavedActivityData, startS: number): string {
  const {activity} = data;
  const name = formatElement('name', escapeXml(activity.name));
  return [
    DOCUMENT_START,
    formatElement(
      'metadata',
      name + formatElement('time', formatUnixTime(startS)),
    ),
    `\n<trk>${name}`,
    formatElement('desc', escapeXml(activity.notes)),
    formatElement('type', activity.sport === 'run' ? 'running' : 'cycling'),
    formatElement('extensions', formatTimer(data, startS)),
    '\n<trkseg>\n',
  ].join('');
}

/** Returns the UTF-8 chunks of a GPX 1.1 track, with a new segment after each pause. */
export function* writeActivityGpx(data: SavedActivityData): Task<Uint8Array[]> {
  const {activity, samples, pauses} = data;
  const startS = convertToUnixS(activity.startedAt);
  const points = samples.filter(hasPosition);
  const chunks: Uint8Array[] = [strToU8(formatHeader(data, startS))];
  let pauseIndex = 0;

  function formatSegmentBreak(point: Sample): string {
    const previousIndex = pauseIndex;
    while (pauses[pauseIndex]?.endT < point.t) {
      pauseIndex++;
    }
    const isAfterPause = pauseIndex > previousIndex && point !== points[0];
    return isAfterPause ? '</trkseg><trkseg>\n' : '';
  }

  for (const batch of chunk(points, POINTS_PER_CHUNK)) {
    yield batch[0].t / activity.elapsedS;
    const lines = batch.map(
      point =>
        formatSegmentBreak(point) + formatPoint(point, activity.sport, startS),
    );
    chunks.push(strToU8(lines.join('')));
  }
  return [...chunks, strToU8('</trkseg></trk>\n</gpx>\n')];
}
