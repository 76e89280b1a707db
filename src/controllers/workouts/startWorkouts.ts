import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {announceWorkout} from './announceWorkout';
import {WorkoutController} from './workoutController';

export function startWorkouts(
  context: ControllerContext,
  controllers: BaseControllers,
): WorkoutController {
  const workouts = new WorkoutController(context, controllers);
  announceWorkout(context, workouts, controllers.audio);
  return workouts;
}
