import range from 'lodash/range';
import {getTimeToPassS} from './radar';
import {EMPTY_TRAFFIC, updateTraffic} from './traffic';

function applyFrames(frames) {
  let traffic = EMPTY_TRAFFIC;
  return frames.map(({timeMs, targets}) => {
    const update = updateTraffic(traffic, targets, timeMs);
    traffic = update.traffic;
    return {...update, timeMs};
  });
}

/** One frame a second, each given as the distances of cars that close at 10 m/s. */
function applyDistances(distancesM) {
  return applyFrames(
    distancesM.map((distances, index) => ({
      timeMs: 1000 * index,
      targets: distances.map(distanceM => ({distanceM, closingSpeedMs: 10})),
    })),
  );
}

function listAlerts(updates) {
  return updates.flatMap(({alert}) => alert ?? []);
}

describe('a car without a measured speed, with a burst and an empty packet', () => {
  // It closes at 5 m/s from 60 m, and is at 20 m after 8 s.
  const updates = applyFrames(
    range(0, 15_000, 250).map(sentMs => {
      const distanceM = Math.round(60 - 0.005 * sentMs);
      return {
        timeMs: sentMs === 7750 ? 7990 : sentMs,
        targets: distanceM > 0 && sentMs !== 4000 ? [{distanceM}] : [],
      };
    }),
  );

  it('raises each alert once', () => {
    expect(listAlerts(updates)).toEqual(['newCar', 'imminentPass', 'allClear']);
  });

  it('passes once', () => {
    expect(updates.flatMap(({passedCars}) => passedCars)).toHaveLength(1);
  });

  it('is 4 s away at 20 m', () => {
    const {traffic} = updates.find(({timeMs}) => timeMs === 8000);

    expect(getTimeToPassS(traffic.cars)).toBeCloseTo(4, 0);
  });
});

it('follows cars whose order in the packet changes', () => {
  const updates = applyDistances([
    [100, 130],
    [120, 90],
    [80, 110],
  ]);

  expect(updates.at(-1).traffic.arrivalCount).toBe(2);
});

it('alerts for a second car behind the first', () => {
  const updates = applyDistances([[100], [90, 140]]);

  expect(listAlerts(updates)).toEqual(['newCar', 'newCar']);
});

it('does not count a car that turns off as a pass', () => {
  const updates = applyDistances([[100], [90], [], []]);

  expect(updates.flatMap(({passedCars}) => passedCars)).toEqual([]);
});

it('alerts for a new car that reuses the track of one that has just passed', () => {
  const updates = applyFrames([
    {timeMs: 0, targets: [{trackId: 1, distanceM: 3, closingSpeedMs: 10}]},
    {timeMs: 500, targets: [{trackId: 1, distanceM: 130, closingSpeedMs: 10}]},
  ]);

  expect(updates[1].alert).toBe('newCar');
});
