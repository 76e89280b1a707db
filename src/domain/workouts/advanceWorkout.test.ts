import fc from 'fast-check';
import sum from 'lodash/sum';
import {INITIAL_RECORDING} from '../recording/recording';
import {advanceWorkout} from './advanceWorkout';
import {createActiveWorkout} from './progress';

const EFFORT = {
  role: 'work',
  target: 'pace',
  mode: 'steady',
  low: 90,
  high: 99,
};

const lengths = fc.array(fc.integer({min: 10, max: 300}), {
  minLength: 1,
  maxLength: 6,
});

/** Runs at `speedMs`, with an update every `periodS`, until every step has ended. */
function listResults(steps, speedMs, periodS) {
  const selection = {workout: {sport: 'run', steps}};
  let workout = createActiveWorkout(
    selection,
    {thresholdSpeedMs: 4},
    INITIAL_RECORDING,
  );
  const results = [];
  for (
    let t = periodS;
    workout.progress.stepIndex < steps.length;
    t += periodS
  ) {
    const distanceM = speedMs * t;
    const update = advanceWorkout(workout, {
      ...INITIAL_RECORDING,
      sample: {t, distanceM},
      activityStatistics: {movingS: t, distanceM},
    });
    workout = update.workout;
    results.push(
      ...update.results.map(result => ({...result, endM: distanceM})),
    );
  }
  return results;
}

it('gives each timed step its exact duration at any update rate', () => {
  fc.assert(
    fc.property(
      lengths,
      fc.integer({min: 1, max: 300}),
      (durationsS, periodS) => {
        const steps = durationsS.map(durS => ({...EFFORT, durS}));

        const results = listResults(steps, 4, periodS);

        expect(results.map(({elapsedS}) => elapsedS)).toEqual(durationsS);
      },
    ),
  );
});

it('ends each distance step within one second of its cumulative distance', () => {
  fc.assert(
    fc.property(
      lengths,
      fc.integer({min: 16, max: 56}),
      (distancesM, eighths) => {
        const speedMs = eighths / 8;
        const steps = distancesM.map(distM => ({...EFFORT, distM}));

        const results = listResults(steps, speedMs, 1);

        expect(results.map(({endM}) => endM)).toEqual(
          distancesM.map(
            (_distanceM, index) =>
              Math.ceil(sum(distancesM.slice(0, index + 1)) / speedMs) *
              speedMs,
          ),
        );
      },
    ),
  );
});
