import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {estimateLivePowerW} from './estimateLivePower';
import {LiveAnalysisController} from './liveAnalysisController';
import {monitorPhoneBattery} from './monitorPhoneBattery';

/** Call after the sensors have added their reading source, because measured power suppresses the estimate. */
export function startMetricSources(
  context: ControllerContext,
  controllers: BaseControllers,
): void {
  const {recorder, snapshots} = controllers;
  const analysis = new LiveAnalysisController(context, recorder);
  snapshots.addSource(() => ({analysis: analysis.getAnalysis()}));
  monitorPhoneBattery(context, controllers);
  recorder.addReadingSource((recorderState, {powerW}) =>
    powerW === undefined
      ? {
          estPowerW: estimateLivePowerW(
            context.store.getState(),
            recorderState,
            undefined,
          ),
        }
      : {},
  );
}
