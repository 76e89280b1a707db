import {selectSensor} from '../../core/slices/sensors.slice';
import {isBatteryLow} from '../../domain/sensors/sensor';
import {appliesToSport} from '../../domain/sensors/sources';
import {i18n} from '../../i18n/i18n';
import type {BaseControllers} from '../baseControllers';
import type {ControllerContext} from '../controllerContext';
import type {SensorController} from './sensorController';

/** Speaks one warning per sensor and activity: at the start, or when the level drops. */
export function announceLowBatteries(
  {store}: ControllerContext,
  {audio, recorder}: BaseControllers,
  sensors: SensorController,
): void {
  const announcedIds = new Set<string>();

  function checkBattery(sensorId: string, batteryPct?: number): void {
    if (!isBatteryLow(batteryPct) || announcedIds.has(sensorId)) {
      return;
    }
    const sensor = selectSensor(store.getState(), sensorId);
    const sport = recorder.getState()?.activity.sport;
    if (sensor && sport && appliesToSport(sensor.type, sport)) {
      announcedIds.add(sensorId);
      const type = i18n.t(`sensors:types.${sensor.type}`);
      const text = i18n.t('sensors:battery.spoken', {type});
      audio.enqueueCue({priority: 'split', text});
    }
  }

  recorder.subscribe(event => {
    if (event.type === 'opened') {
      announcedIds.clear();
      for (const {id, values} of sensors.listLiveSensors()) {
        checkBattery(id, values.batteryPct);
      }
    }
  });
  sensors.subscribe(event => {
    if (event.type === 'measured') {
      checkBattery(event.sensorId, event.values.batteryPct);
    }
  });
}
