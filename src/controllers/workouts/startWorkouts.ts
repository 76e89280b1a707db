import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {TrainerController} from '../sensors/trainerController';
import {announceWorkout} from './announceWorkout';
import {controlTrainer} from './controlTrainer';
import {WorkoutController} from './workoutController';

export function startWorkouts(
  context: ControllerContext,
  controllers: BaseControllers,
  trainer: TrainerController,
): WorkoutController {
  const workouts = new WorkoutController(context, controllers);
  announceWorkout(context, workouts, controllers.audio);
  controlTrainer(workouts, trainer);
  return workouts;
}
