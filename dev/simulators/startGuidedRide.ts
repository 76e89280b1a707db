import type {RouteDraft} from '../../src/domain/routes/analyzeRoute';
import type {Workout} from '../../src/domain/workouts/workout';
import {followRoute} from './followRoute';
import type {SensorName} from './sensors/simulatedSensors';
import type {SimulatedPhone} from './simulatedPhone';

/** One sensor of each type that an outdoor ride uses. */
export const RIDE_SENSOR_NAMES: SensorName[] = [
  'heartRate',
  'powerMeter',
  'speed',
  'cadence',
  'radar',
  'shifting',
  'tire',
  'glasses',
];

/** Starts a ride with `workout` at the first point of `route`. */
export async function startGuidedRide(
  {rider, runtime}: SimulatedPhone,
  route: RouteDraft,
  workout: Workout,
): Promise<void> {
  rider.setTrack(route.points);
  runtime.workouts.selectWorkout({workout});
  runtime.recorder.startRecording('ride');
  await followRoute(runtime, route);
}
