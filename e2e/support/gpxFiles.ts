import CheapRuler from 'cheap-ruler';
import type {DemoTrack} from '../../dev/region/demoTracks';

const RIDE_START_MS = Date.UTC(2025, 5, 1, 9);

export function formatTrack({name, points}) {
  const elements = points.map(({lat, lon, ele, time}) => {
    const timeElement = time ? `<time>${time.toISOString()}</time>` : '';
    return `<trkpt lat="${lat}" lon="${lon}"><ele>${ele}</ele>${timeElement}</trkpt>`;
  });
  return `<trk><name>${name}</name><trkseg>${elements.join('')}</trkseg></trk>`;
}

/** Returns the GPX file of a flat ride along a track at a constant speed. */
export function createRideFile({points}: DemoTrack, {speedMs, durationS}) {
  const ruler = new CheapRuler(points[0].lat, 'meters');
  const line = points.map(({lat, lon}) => [lon, lat]);
  const samples = Array.from({length: durationS + 1}, (_, t) => {
    const [lon, lat] = ruler.along(line, speedMs * t);
    const time = new Date(RIDE_START_MS + 1000 * t);
    return {lat, lon, ele: points[0].ele, time};
  });
  const track = formatTrack({name: 'Earlier ride', points: samples});
  return {name: 'ride.gpx', buffer: Buffer.from(`<gpx>${track}</gpx>`)};
}
