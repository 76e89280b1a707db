import isEqual from 'lodash/isEqual';
import {observeStore} from '../../core/observeStore';
import {selectIsRouteMode} from '../../core/selectors/guidance';
import {getSimulatedGradePct} from '../../domain/guidance/routeTerrain';
import {createTarget} from '../../domain/sensors/trainer';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from '../recording/recordingController';
import type {TrainerController} from '../sensors/trainerController';
import type {GuidanceController} from './guidanceController';

interface Controllers {
  guidance: GuidanceController;
  recorder: RecordingController;
  trainer: TrainerController;
}

/** In Route mode, holds the trainer at the grade of the route. */
export function simulateRouteGrade(
  {store}: ControllerContext,
  {guidance, recorder, trainer}: Controllers,
): void {
  function setGrade(gradePct: number): void {
    const {status, target: currentTarget} = trainer.getState() ?? {};
    const target = createTarget('grade', gradePct);
    // In Route mode a power target comes from a workout, which takes precedence.
    const isControlled =
      recorder.getState()?.activity.sport === 'indoorRide' &&
      selectIsRouteMode(store.getState()) &&
      currentTarget?.mode !== 'power' &&
      status !== 'lost';
    if (isControlled && !isEqual(target, currentTarget)) {
      trainer.setTarget(target);
    }
  }

  observeStore(store, selectIsRouteMode, () => trainer.clearTarget());
  guidance.stops.subscribe(() => setGrade(0));
  guidance.events.subscribe(({navigation}) =>
    setGrade(getSimulatedGradePct(navigation)),
  );
}
