import {createPoint} from '../../../__tests__/support/routeFixtures';
import {listTrackGaps} from './listTrackGaps';

function createSample(t, distanceM, northM) {
  return {t, distanceM, ...createPoint(0, northM)};
}

it('finds a move whose distance was not counted', () => {
  const samples = [
    createSample(1, 0, 0),
    createSample(2, 10, 10),
    createSample(600, 10, 500),
    createSample(601, 20, 510),
  ];

  expect(listTrackGaps(samples)).toMatchObject([{from: {t: 2}, to: {t: 601}}]);
});

it('accepts a tunnel whose distance was counted', () => {
  const samples = [
    createSample(1, 0, 0),
    {t: 26, distanceM: 250},
    createSample(51, 500, 500),
  ];

  expect(listTrackGaps(samples)).toEqual([]);
});

it('accepts a single outlier, which the track leaves out', () => {
  const samples = [
    createSample(1, 10, 10),
    createSample(2, 10, 5000),
    createSample(3, 20, 30),
  ];

  expect(listTrackGaps(samples)).toEqual([]);
});
