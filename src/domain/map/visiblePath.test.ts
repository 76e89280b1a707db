import {findPressedLine} from './findPressedLine';
import {listVisibleSubpaths} from './visiblePath';

const frame = {width: 400, height: 400, focus: {x: 200, y: 200}};
// One degree at the equator is 728 screen points.
const viewport = {x: 0.5, y: 0.5, zoom: 10, headingDeg: 0};

const createParallel = lat =>
  Array.from({length: 2001}, (_, index) => ({lat, lon: index / 100 - 10}));

const LAPS = Array.from({length: 50_000}, (_, index) => ({
  lat: 0.2 * Math.sin(index / 20),
  lon: 0.2 * Math.cos(index / 20),
}));

it('draws at most 3,000 points of a long track', () => {
  expect(
    listVisibleSubpaths(LAPS, viewport, frame).flat().length,
  ).toBeLessThanOrEqual(3000);
});

it('draws nothing of a line outside the frame', () => {
  expect(listVisibleSubpaths(createParallel(5), viewport, frame)).toEqual([]);
});

it('draws a segment that crosses the frame without a point in it', () => {
  const points = [
    {lat: 0, lon: -5},
    {lat: 0, lon: 20},
  ];

  expect(listVisibleSubpaths(points, viewport, frame).flat()).toHaveLength(2);
});

it.each([
  [195, 'equator'],
  [188, 'north'],
  [230, undefined],
])('resolves a press at y %i to line %s', (y, expectedId) => {
  const lines = [
    {id: 'equator', points: createParallel(0)},
    {id: 'north', points: createParallel(0.02)},
  ];

  expect(findPressedLine(lines, {x: 120, y}, {viewport, frame})?.id).toBe(
    expectedId,
  );
});
