import type {SimulatedPhone} from '../../dev/simulators/simulatedPhone';
import {getWorkoutSport} from '../../src/domain/workouts/workout';
import {launchWithSensors} from './sensorFixtures';

/** The threshold pace is 4:10 min/km. */
export const SUBSCRIBER = {
  tier: 'tier1',
  profile: {ftpW: 200, maxHr: 200, thresholdSpeedMs: 4},
};

export function createPowerStep(
  durS: number | undefined,
  powerPct: number,
  fields = {},
) {
  return {
    role: 'work',
    durS,
    target: 'power',
    mode: 'steady',
    low: powerPct,
    high: powerPct,
    ...fields,
  };
}

export function createPaceStep(distM: number) {
  return {
    role: 'work',
    distM,
    target: 'pace',
    mode: 'steady',
    low: 95,
    high: 105,
  };
}

export function createWorkout(steps, fields = {}) {
  return {
    id: 'own-workout',
    name: 'Own workout',
    description: '',
    builtIn: false,
    sport: 'ride',
    steps,
    ...fields,
  };
}

/** Starts a recording with a workout of `steps`. */
export async function launchWorkout(
  steps,
  {sport = 'indoorRide', sensors = [], ftpFactor, ...options} = {},
) {
  const phone = await launchWithSensors(sensors, {...SUBSCRIBER, ...options});
  const workout = createWorkout(steps, {
    sport: getWorkoutSport(sport),
    ftpFactor,
  });
  phone.runtime.workouts.selectWorkout({workout});
  phone.runtime.recorder.startRecording(sport);
  return phone;
}

/** Saves the open activity and reads back its workout results. */
export async function saveWorkoutResults(phone: SimulatedPhone) {
  const {id} = await phone.saveActivity();
  return phone.runtime.repositories.workouts.listResults(id);
}
