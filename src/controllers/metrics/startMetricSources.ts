import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {LiveAnalysisController} from './liveAnalysisController';
import {monitorPhoneBattery} from './monitorPhoneBattery';
import {recordEstimatedPower} from './recordEstimatedPower';

/** Call after the sensors have added their reading source, because measured power suppresses the estimate. */
export function startMetricSources(
  context: ControllerContext,
  controllers: BaseControllers,
): void {
  const analysis = new LiveAnalysisController(context, controllers.recorder);
  controllers.snapshots.addSource(() => ({analysis: analysis.getAnalysis()}));
  monitorPhoneBattery(context, controllers);
  recordEstimatedPower(context, controllers);
}
