import {strToU8} from 'fflate';
import type {Cue} from '../../../../contract/geo';
import type {RouteDraft} from '../../routes/analyzeRoute';
import {POINT_BATCH_SIZE, type RoutePoint} from '../../routes/routePath';
import type {Task} from '../../task';
import {escapeXml} from '../xmlText';

const DOCUMENT_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Switchback" xmlns="http://www.topografix.com/GPX/1/1" xmlns:switchback="urn:switchback:gpx:1">
`;

function formatPosition({lat, lon}: RoutePoint): string {
  return `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;
}

function formatTrackPoint(point: RoutePoint): string {
  const elevation =
    point.ele === undefined ? '' : `<ele>${point.ele.toFixed(1)}</ele>`;
  return `<trkpt ${formatPosition(point)}>${elevation}</trkpt>\n`;
}

/** Geometric cues are left out: a reader would take them for real junctions. */
function formatCueWaypoints(
  {cues, cueSource, points}: RouteDraft,
  formatCue: (cue: Cue) => string,
): string {
  if (cueSource !== 'file' && cueSource !== 'roads') {
    return '';
  }
  return cues
    .filter(({turn}) => turn !== 'arrive')
    .map(
      cue =>
        `<wpt ${formatPosition(points[cue.index])}><name>${escapeXml(formatCue(cue))}</name>` +
        `<extensions><switchback:turn>${cue.turn}</switchback:turn></extensions></wpt>\n`,
    )
    .join('');
}

/** Returns the UTF-8 chunks of a GPX 1.1 track, with the cues as waypoints. */
export function* writeRouteGpx(
  route: RouteDraft,
  formatCue: (cue: Cue) => string,
): Task<Uint8Array[]> {
  const {points} = route;
  const name = `<name>${escapeXml(route.name)}</name>`;
  const waypoints = formatCueWaypoints(route, formatCue);
  const chunks: Uint8Array[] = [
    strToU8(
      `${DOCUMENT_START}<metadata>${name}</metadata>\n${waypoints}<trk>${name}<trkseg>\n`,
    ),
  ];
  for (let start = 0; start < points.length; start += POINT_BATCH_SIZE) {
    yield start / points.length;
    const batch = points.slice(start, start + POINT_BATCH_SIZE);
    chunks.push(strToU8(batch.map(formatTrackPoint).join('')));
  }
  return [...chunks, strToU8('</trkseg></trk>\n</gpx>\n')];
}
