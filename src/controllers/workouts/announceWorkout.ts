import {selectUnits} from '../../core/slices/profile.slice';
import type {UnitSystem} from '../../domain/units';
import {
  getCurrentStep,
  getNextStep,
  getStepRemainingS,
} from '../../domain/workouts/progress';
import {getCurrentStatus} from '../../domain/workouts/targetReading';
import {formatSpokenStep} from '../../i18n/formatWorkoutSpeech';
import {i18n} from '../../i18n/i18n';
import type {AudioCue, AudioQueue} from '../audio/audioQueue';
import type {ControllerContext} from '../controllerContext';
import type {WorkoutController, WorkoutEvent} from './workoutController';

const COUNTDOWN_S = 3;
/** How long before the end of a rest the next effort is announced. */
const WARNING_S = 10;
const MIN_WARNED_REST_S = 45;
/** Seconds outside the band before the voice corrects. Heart rate needs time to respond. */
const CORRECTION_DELAYS_S = {power: 30, pace: 30, hr: 180};

type CueContent = Pick<AudioCue, 'sound' | 'text'>;

function createStepCue({workout}: WorkoutEvent, units: UnitSystem): CueContent {
  const step = getCurrentStep(workout);
  const text = step
    ? formatSpokenStep(step, workout.session.thresholds, units)
    : i18n.t('training:speech.complete');
  return {sound: 'stepStart', text};
}

function findTimedCue({
  workout,
  recording,
}: WorkoutEvent): CueContent | undefined {
  const step = getCurrentStep(workout);
  const remainingS = getStepRemainingS(workout) ?? Infinity;
  if (step === undefined) {
    return undefined;
  }
  if (remainingS <= COUNTDOWN_S) {
    return {sound: 'countdown'};
  }
  if (step.role !== 'work') {
    const isEffortAhead =
      remainingS === WARNING_S &&
      step.plannedS >= MIN_WARNED_REST_S &&
      getNextStep(workout)?.role === 'work';
    return isEffortAhead
      ? {text: i18n.t('training:speech.getReady', {durationS: WARNING_S})}
      : undefined;
  }
  const status = getCurrentStatus(workout, recording);
  const {offTargetS} = workout.progress.totals;
  return status &&
    status !== 'on' &&
    offTargetS === CORRECTION_DELAYS_S[step.target]
    ? {text: i18n.t(`training:speech.corrections.${status}`)}
    : undefined;
}

/** Speaks each step, counts down its last seconds, and corrects a lasting miss of the target. */
export function announceWorkout(
  {store}: ControllerContext,
  workouts: WorkoutController,
  audio: AudioQueue,
): void {
  let previousElapsedS = 0;

  function findCue(event: WorkoutEvent): CueContent | undefined {
    if (event.isStepChange) {
      return createStepCue(event, selectUnits(store.getState()));
    }
    const {elapsedS} = event.workout.progress.totals;
    return elapsedS === previousElapsedS ? undefined : findTimedCue(event);
  }

  workouts.events.subscribe(event => {
    const cue = findCue(event);
    previousElapsedS = event.workout.progress.totals.elapsedS;
    if (cue) {
      // The new cue supersedes any workout cue that is queued or playing.
      audio.cancelCues('workout');
      audio.enqueueCue({priority: 'workout', key: 'workout', ...cue});
    }
  });
}
