import {importOnNewPhone} from '../../../../__tests__/support/activityFiles';
import {
  formatActivityGpx,
  formatTimedPoint,
} from '../../../../__tests__/support/gpxFixtures';
import {completeTask} from '../../task';
import {convertGpxToRoute} from './convertGpxToRoute';
import {readGpx} from './readGpx';

function formatTrack(elevationsM, spacingM) {
  const points = elevationsM.map((ele, index) =>
    formatTimedPoint(60 * index, spacingM * index, `<ele>${ele}</ele>`),
  );
  return formatActivityGpx([points.join('')], '<type>cycling</type>');
}

function importRoute(text) {
  const gpx = completeTask(readGpx(Buffer.from(text)));
  return completeTask(convertGpxToRoute(gpx, 'Route'));
}

it('adds no ascent to a route for zeros before the first altitude', () => {
  expect(importRoute(formatTrack([0, 0, 700, 700], 100)).ascentM).toBe(0);
});

it('keeps the ascent of a route that starts at sea level', () => {
  expect(importRoute(formatTrack([0, 0, 80, 80], 1000)).ascentM).toBeCloseTo(
    80,
  );
});

it('leaves a dropout out of the lowest elevation of an activity', async () => {
  const {activity} = await importOnNewPhone(
    formatTrack([700, 700, 0, 700], 100),
  );

  expect(activity.minEleM).toBe(700);
});
