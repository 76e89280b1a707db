import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import {DATA_SCREEN_LAYOUTS, TILE_SIZES} from './dataScreen';
import {
  arrangeRows,
  computeTileFrames,
  findNearestFrameIndex,
} from './tileLayout';

const TOLERANCE = 1e-6;

const arrangements = fc.record({
  layout: fc.constantFrom(...DATA_SCREEN_LAYOUTS),
  tiles: fc.array(
    fc.record({
      metricKey: fc.constantFrom('speed', 'map', 'powerChart'),
      size: fc.constantFrom(...TILE_SIZES),
    }),
    {minLength: 1, maxLength: 24, size: 'max'},
  ),
});

// The grid's area on the smallest and the largest phone, in both orientations.
const gridSizes = fc.constantFrom(
  {width: 308, height: 428},
  {width: 418, height: 730},
  {width: 556, height: 236},
  {width: 802, height: 325},
);

function layOutTiles(arrangement, size, gap = 0) {
  return computeTileFrames(arrangeRows(arrangement, size), size, gap);
}

function assertForAllLayouts(assertFrames) {
  fc.assert(
    fc.property(arrangements, gridSizes, (arrangement, size) => {
      assertFrames(layOutTiles(arrangement, size), size, arrangement);
    }),
    {numRuns: 300},
  );
}

function measureOverlap(first, second) {
  const width =
    Math.min(first.left + first.width, second.left + second.width) -
    Math.max(first.left, second.left);
  const height =
    Math.min(first.top + first.height, second.top + second.height) -
    Math.max(first.top, second.top);
  return Math.max(0, width) * Math.max(0, height);
}

function createTiles(sizes) {
  return sizes.map(size => ({metricKey: 'speed', size}));
}

it('returns one frame per tile', () => {
  assertForAllLayouts((frames, _size, {tiles}) =>
    expect(frames).toHaveLength(tiles.length),
  );
});

it('covers the whole grid', () => {
  assertForAllLayouts((frames, size) =>
    expect(sumBy(frames, ({width, height}) => width * height)).toBeCloseTo(
      size.width * size.height,
    ),
  );
});

it('overlaps no two tiles', () => {
  assertForAllLayouts(frames => {
    const overlaps = frames.flatMap((frame, index) =>
      frames.slice(0, index).map(other => measureOverlap(frame, other)),
    );

    expect(Math.max(0, ...overlaps)).toBeLessThan(TOLERANCE);
  });
});

it('keeps every tile inside the grid', () => {
  assertForAllLayouts((frames, size) =>
    expect(
      sumBy(frames, frame => measureOverlap(frame, {left: 0, top: 0, ...size})),
    ).toBeCloseTo(size.width * size.height),
  );
});

it('makes no tile smaller than 90 × 48 pt', () => {
  assertForAllLayouts(frames =>
    expect(
      frames.filter(({width, height}) => width < 90 || height < 48 - TOLERANCE),
    ).toEqual([]),
  );
});

it('gives a large tile a full row that is half as high again', () => {
  const tiles = createTiles(['l', 'm', 'm']);

  expect(
    layOutTiles({layout: 'twoColumns', tiles}, {width: 300, height: 500}),
  ).toEqual([
    {left: 0, top: 0, width: 300, height: 300},
    {left: 0, top: 300, width: 150, height: 200},
    {left: 150, top: 300, width: 150, height: 200},
  ]);
});

it('takes height from the map to keep a row of figures readable', () => {
  const tiles = [{metricKey: 'map', size: 'l'}, ...createTiles(['s'])];

  const frames = layOutTiles(
    {layout: 'mixed', tiles},
    {width: 300, height: 200},
  );

  expect(frames.map(({height}) => Math.round(height))).toEqual([148, 52]);
});

it('uses four columns where 24 tiles would get rows of 30 pt', () => {
  const tiles = createTiles(Array(24).fill('s'));

  const [frame] = layOutTiles(
    {layout: 'mixed', tiles},
    {width: 280, height: 240},
  );

  expect(frame).toMatchObject({width: 70, height: expect.closeTo(40)});
});

it('gives a chart the height that a row of small tiles cannot use', () => {
  const tiles = [
    {metricKey: 'powerChart', size: 'l'},
    ...createTiles(['s', 's', 's']),
  ];

  const [chartFrame] = layOutTiles(
    {layout: 'mixed', tiles},
    {width: 300, height: 600},
  );

  expect(chartFrame.height).toBeGreaterThan(450);
});

it('puts the gap only between tiles', () => {
  const tiles = createTiles(['m', 'm']);

  expect(
    layOutTiles({layout: 'twoColumns', tiles}, {width: 302, height: 100}, 4),
  ).toEqual([
    {left: 0, top: 0, width: 149, height: 100},
    {left: 153, top: 0, width: 149, height: 100},
  ]);
});

it.each([
  [{x: 10, y: 290}, 0],
  [{x: 160, y: 310}, 2],
  [{x: -40, y: 900}, 1],
])('finds the frame nearest to %j', (point, expected) => {
  const frames = layOutTiles(
    {layout: 'twoColumns', tiles: createTiles(['l', 'm', 'm'])},
    {width: 300, height: 500},
  );

  expect(findNearestFrameIndex(frames, point)).toBe(expected);
});
