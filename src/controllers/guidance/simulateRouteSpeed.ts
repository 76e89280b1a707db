import {selectActiveBike} from '../../core/slices/bikes.slice';
import {createRiderModel} from '../../domain/estimatedPower';
import {getSimulatedGradePct} from '../../domain/guidance/routeTerrain';
import {solveSpeedMs} from '../../domain/recording/virtualSpeed';
import type {ControllerContext} from '../controllerContext';
import type {RecordingController} from '../recording/recordingController';
import type {GuidanceController} from './guidanceController';

/** Makes the speed that an indoor ride derives from power allow for the grade of the route. */
export function simulateRouteSpeed(
  {store}: ControllerContext,
  guidance: GuidanceController,
  recorder: RecordingController,
): void {
  recorder.addReadingSource(({activity}, {powerW = 0, virtualSpeedMs}) => {
    const navigation = virtualSpeedMs !== undefined && guidance.getNavigation();
    if (!navigation) {
      return {};
    }
    const bike = selectActiveBike(store.getState());
    const model = createRiderModel(bike, activity.athlete.weightKg);
    const gradePct = getSimulatedGradePct(navigation);
    return {virtualSpeedMs: solveSpeedMs(model, powerW, gradePct)};
  });
}
