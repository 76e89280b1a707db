import {observeStore} from '../../core/observeStore';
import {selectBluetoothStatus} from '../../core/selectors/sensors';
import {updateSensorStatus} from '../../core/slices/sensorStatus.slice';
import type {Unsubscribe} from '../../device/emitter';
import type {ControllerContext} from '../controllerContext';

/** Mirrors whether Bluetooth is on, from the moment that the permission is granted. */
export function syncBluetoothPower({device, store}: ControllerContext): void {
  let unsubscribe: Unsubscribe | undefined;

  function watchIfPermitted(): void {
    if (selectBluetoothStatus(store.getState()) === 'starting') {
      unsubscribe ??= device.bluetooth.watchPower(isBluetoothOn =>
        store.dispatch(updateSensorStatus({isBluetoothOn})),
      );
    }
  }

  observeStore(store, selectBluetoothStatus, watchIfPermitted);
  watchIfPermitted();
}
