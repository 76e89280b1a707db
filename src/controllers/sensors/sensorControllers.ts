import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import {announceLowBatteries} from './announceLowBatteries';
import {GlassesController} from './glassesController';
import {PairingController} from './pairingController';
import {RadarController} from './radarController';
import {SensorController} from './sensorController';
import {SensorRecorder} from './sensorRecorder';
import {SharedScan} from './sharedScan';
import {TrainerController} from './trainerController';

export interface SensorControllers {
  pairing: PairingController;
  radar: RadarController;
  sensors: SensorController;
  trainer: TrainerController;
}

export function createSensorControllers(
  context: ControllerContext,
  base: BaseControllers,
): SensorControllers {
  const scan = new SharedScan(context.device);
  const sensors = new SensorController(context, scan);
  const controllers = {
    pairing: new PairingController(context, scan),
    radar: new RadarController(context, base, sensors),
    sensors,
    trainer: new TrainerController(context, sensors, base.recorder),
  };

  new SensorRecorder(context, {...base, ...controllers}).attachToRecorder();
  new GlassesController(context, {...base, ...controllers}).startUpdating();
  announceLowBatteries(context, base, sensors);
  return controllers;
}
