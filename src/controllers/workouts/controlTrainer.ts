import {getCurrentTarget} from '../../domain/workouts/progress';
import type {TrainerController} from '../sensors/trainerController';
import type {WorkoutController, WorkoutEvent} from './workoutController';

/** A pause releases the trainer, because a rider cannot start pedaling against a high fixed power. */
function getTargetPowerW({
  activity,
  recording,
  workout,
}: WorkoutEvent): number | undefined {
  const isControlled =
    activity.sport === 'indoorRide' &&
    recording.status === 'recording' &&
    workout.progress.isTrainerControlled;
  return isControlled ? getCurrentTarget(workout, 'power') : undefined;
}

/** Holds the trainer at the middle of each power target, and releases it otherwise. */
export function controlTrainer(
  workouts: WorkoutController,
  trainer: TrainerController,
): void {
  let isHoldingTarget = false;
  workouts.events.subscribe(event => {
    const powerW = getTargetPowerW(event);
    if (powerW !== undefined) {
      trainer.setTarget({mode: 'power', powerW: Math.round(powerW)});
    } else if (isHoldingTarget) {
      // Only once, so that a mode which the user sets afterward stays.
      trainer.clearTarget();
    }
    isHoldingTarget = powerW !== undefined;
  });
}
