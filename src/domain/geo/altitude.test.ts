import {convertToSeaLevelM} from './altitude';

// The geoid is about 48 m above the ellipsoid here.
const FRANKFURT = {lat: 50.11, lon: 8.68};

it('subtracts the geoid offset from an ellipsoid height', () => {
  const eleM = convertToSeaLevelM(
    {heightM: 148, datum: 'ellipsoid'},
    FRANKFURT,
  );

  expect(Math.abs(eleM - 100)).toBeLessThan(1);
});

it('leaves a sea-level height unchanged', () => {
  expect(convertToSeaLevelM({heightM: 100, datum: 'seaLevel'}, FRANKFURT)).toBe(
    100,
  );
});
