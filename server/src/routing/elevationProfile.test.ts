import fc from 'fast-check';
import times from 'lodash/times';
import {createElevationProfile} from './elevationProfile';

it('leaves a constant grade unchanged', () => {
  const getElevationM = createElevationProfile(
    times(41, index => 500 + 3 * index),
  );

  fc.assert(
    fc.property(fc.integer({min: 0, max: 1200}), distanceM => {
      expect(getElevationM(distanceM)).toBeCloseTo(500 + distanceM / 10);
    }),
  );
});

it('spreads a spike over 11 samples', () => {
  const getElevationM = createElevationProfile(
    times(41, index => (index === 20 ? 522 : 500)),
  );

  expect(getElevationM(600)).toBe(502);
});

it.each([[[]], [[-500, -500, -500]]])(
  'has no elevation for the samples %j',
  samplesM => {
    expect(createElevationProfile(samplesM)(10)).toBeUndefined();
  },
);
