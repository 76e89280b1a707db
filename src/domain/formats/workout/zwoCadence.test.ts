import {
  createZwo,
  readWorkoutText,
} from '../../../../__tests__/support/workoutFiles';

function readFreeRide(attributes) {
  return readWorkoutText(createZwo(`<FreeRide Duration="60" ${attributes}/>`));
}

it.each([
  ['Cadence="90"', {low: 90, high: 90}],
  ['CadenceLow="85" CadenceHigh="105"', {low: 85, high: 105}],
  ['Cadence="0"', undefined],
  ['Cadence=""', undefined],
  ['Cadence="fast"', undefined],
])('reads %s as %j', (attributes, expectedCadence) => {
  expect(readFreeRide(attributes).steps[0].cadence).toEqual(expectedCadence);
});

it.each([
  ['Cadence="0"', false],
  ['Cadence="fast"', true],
  ['Cadence="900"', true],
])('reports an omission for %s: %s', (attributes, expected) => {
  expect(readFreeRide(attributes).hasOmissions).toBe(expected);
});

it('gives each step of an interval its own cadence', () => {
  const text = createZwo(
    '<IntervalsT Repeat="2" OnDuration="30" OffDuration="30" OnPower="1" OffPower="0.5" Cadence="110" CadenceResting="85"/>',
  );

  expect(readWorkoutText(text).steps[0].steps).toMatchObject([
    {cadence: {low: 110}},
    {cadence: {low: 85}},
  ]);
});
