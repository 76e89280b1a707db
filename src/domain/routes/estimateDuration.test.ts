import {estimateDurationS} from './estimateDuration';

it('takes twice as long for twice the recent ride', () => {
  const ride = {distanceM: 30_000, ascentM: 400, movingS: 4000};

  expect(
    estimateDurationS({distanceM: 60_000, ascentM: 800}, 'ride', [ride]),
  ).toBeCloseTo(8000);
});

it('adds 792 m of running for 100 m of ascent', () => {
  const run = {distanceM: 8000, movingS: 2000};

  expect(
    estimateDurationS({distanceM: 8000, ascentM: 100}, 'run', [run]),
  ).toBeCloseTo(2000 + 792 / 4);
});
