import {
  CORNER_POINTS,
  createPoints,
  formatGpx,
  formatPoints,
  formatTrack,
} from '../../../../__tests__/support/routeFixtures';
import {completeTask} from '../../task';
import {convertGpxToRoute, hasDistantTracks} from './convertGpxToRoute';
import {readGpx} from './readGpx';

function readElements(...elements: string[]) {
  return completeTask(readGpx(Buffer.from(formatGpx(...elements))));
}

function importRoute(...elements: string[]) {
  return completeTask(
    convertGpxToRoute(readElements(...elements), 'File name'),
  );
}

it('imports a file with only route points', () => {
  expect(
    importRoute(`<rte>${formatPoints('rtept', CORNER_POINTS)}</rte>`).points,
  ).toEqual(CORNER_POINTS);
});

it('imports a segment that follows an empty one', () => {
  const route = importRoute(
    `<trk><trkseg/><trkseg>${formatPoints('trkpt', CORNER_POINTS)}</trkseg></trk>`,
  );

  expect(route.points).toEqual(CORNER_POINTS);
});

it('prefers track points to route points', () => {
  const routePoints = formatPoints('rtept', createPoints([5, 5], [9, 9]));

  expect(
    importRoute(`<rte>${routePoints}</rte>`, formatTrack()).points,
  ).toEqual(CORNER_POINTS);
});

it("inserts Garmin's extension points after their route point", () => {
  const route = importRoute(
    '<rte><rtept lat="1" lon="1"><extensions><gpxx:rpt lat="2" lon="1"/></extensions></rtept><rtept lat="3" lon="1"/></rte>',
  );

  expect(route.points.map(({lat}) => lat)).toEqual([1, 2, 3]);
});

it('includes the gap between two tracks in the distance', () => {
  const route = importRoute(
    formatTrack(createPoints([0, 0], [0, 100])),
    formatTrack(createPoints([0, 600], [0, 800])),
  );

  expect(route.distanceM).toBeCloseTo(800, 0);
});

it.each([
  [990, false],
  [1010, true],
])('treats tracks %d m apart as distant: %s', (gapM, isDistant) => {
  const gpx = readElements(
    formatTrack(createPoints([0, -50], [0, 0])),
    formatTrack(createPoints([0, gapM], [0, 2000])),
  );

  expect(hasDistantTracks(gpx)).toBe(isDistant);
});

it.each([
  ['Document', '<metadata><name>Document</name></metadata>', 'Track'],
  [
    'Track',
    '<metadata><author><name>Author</name></author></metadata>',
    'Track',
  ],
  ['File name', '<wpt lat="1" lon="1"><name>Café</name></wpt>', ''],
])('names the route "%s"', (expectedName, header, trackName) => {
  expect(importRoute(header, formatTrack(CORNER_POINTS, trackName)).name).toBe(
    expectedName,
  );
});

it.each([
  [0, 'file'],
  [3, 'geometry'],
])(
  'with one instruction among %d other waypoints, takes cues from the %s',
  (otherCount, expectedSource) => {
    const route = importRoute(
      formatPoints('wpt', [CORNER_POINTS[1]], '<name>Turn right</name>'),
      formatPoints(
        'wpt',
        CORNER_POINTS.slice(0, otherCount),
        '<name>Café</name>',
      ),
      formatTrack(),
    );

    expect(route.cueSource).toBe(expectedSource);
  },
);

it('skips a point that was logged without a fix', () => {
  expect(
    importRoute(formatTrack([{lat: 0, lon: 0}, ...CORNER_POINTS])).points,
  ).toEqual(CORNER_POINTS);
});

it.each([
  ['0', 0],
  [' 12,5 ', 12.5],
  ['', undefined],
  ['NaN', undefined],
  ['-32768', undefined],
])('reads the elevation "%s" as %s', (text, expectedEle) => {
  const {tracks} = readElements(formatTrack([{lat: 1, lon: 1, ele: text}]));

  expect(tracks[0].points[0].ele).toBe(expectedEle);
});

it.each([
  ['noTrack', formatPoints('wpt', CORNER_POINTS)],
  ['singlePosition', formatTrack(createPoints([5, 5], [5, 5]))],
  ['invalidValue', formatTrack([{lat: 91, lon: 1}, ...CORNER_POINTS])],
])('rejects a file with the reason %s', (reason, element) => {
  expect(() => importRoute(element)).toThrow(reason);
});

it('rejects XML of another format', () => {
  expect(() => completeTask(readGpx(Buffer.from('<kml></kml>')))).toThrow(
    'wrongFormat',
  );
});
