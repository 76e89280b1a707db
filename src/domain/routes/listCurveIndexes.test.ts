import fc from 'fast-check';
import range from 'lodash/range';
import {
  createPoint,
  createPoints,
} from '../../../__tests__/support/routeFixtures';
import {movePoint} from '../geo/point';
import {completeTask} from '../task';
import {measureTurnAngleDeg} from './geometricCues';
import {listCurveIndexes} from './listCurveIndexes';
import {measurePath} from './routePath';

function createWindingPath(legs) {
  const points = [createPoint(0, 0)];
  let bearingDeg = 0;
  for (const {lengthM, turnDeg} of legs) {
    bearingDeg += turnDeg;
    points.push(movePoint(points.at(-1), lengthM, bearingDeg));
  }
  return completeTask(measurePath(points));
}

it('leaves out the points of a straight section', () => {
  const points = createPoints([0, 0], [0, 100], [0, 200], [100, 200]);
  const path = completeTask(measurePath(points));

  expect(completeTask(listCurveIndexes(path, 25, 45))).toEqual([2]);
});

it('includes every point at which the line turns by more than the angle', () => {
  const leg = fc.record({
    lengthM: fc.nat(40),
    turnDeg: fc.integer({min: -60, max: 60}),
  });
  fc.assert(
    fc.property(fc.array(leg, {minLength: 20, maxLength: 40}), legs => {
      const path = createWindingPath(legs);
      const turnIndexes = range(path.points.length).filter(
        index => Math.abs(measureTurnAngleDeg(path, index)) > 46,
      );

      expect(completeTask(listCurveIndexes(path, 25, 45))).toEqual(
        expect.arrayContaining(turnIndexes),
      );
    }),
  );
});
