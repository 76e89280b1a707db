import {movePoint} from '../geo/point';
import {EMPTY_LIVE_TRACK, extendLiveTrack} from './liveTrack';

const START = {lat: 42, lon: 1};

/** Rides a winding road in steps of 40 m. */
function createTrack(stepCount) {
  let track = extendLiveTrack(EMPTY_LIVE_TRACK, START);
  for (let index = 0; index < stepCount; index++) {
    track = extendLiveTrack(
      track,
      movePoint(track.tail.at(-1), 40, 90 + 60 * Math.sin(index / 3)),
    );
  }
  return track;
}

it('holds at most 2,100 points after 300 km', () => {
  const {history, tail} = createTrack(7500);

  expect(history.length + tail.length).toBeLessThanOrEqual(2100);
});

it('keeps the start of a long ride', () => {
  expect(createTrack(3000).history[0]).toEqual({
    lat: expect.closeTo(42, 6),
    lon: expect.closeTo(1, 6),
  });
});

it('joins the tail to the history', () => {
  const {history, tail} = createTrack(150);

  expect(tail[0]).toEqual(history.at(-1));
});

it('takes the heading from the step if the receiver has none', () => {
  expect(createTrack(1).headingDeg).toBeCloseTo(90);
});

it('ignores GPS drift during a stop', () => {
  const track = createTrack(1);

  expect(extendLiveTrack(track, movePoint(track.tail[1], 3, 200))).toBe(track);
});
