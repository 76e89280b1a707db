import {createSelector} from '@reduxjs/toolkit';
import type {SensorIdentity} from '../../domain/sensors/sensor';
import {getCurrentTarget} from '../../domain/workouts/progress';
import type {RootState} from '../rootReducer';
import {selectPermissions} from '../slices/deviceStatus.slice';
import {selectSnapshot} from '../slices/live.slice';
import {selectFoundDevices} from '../slices/pairing.slice';
import {selectIsBluetoothOn} from '../slices/sensorStatus.slice';
import {selectSensors} from '../slices/sensors.slice';

type BluetoothStatus = 'denied' | 'starting' | 'off' | 'ready';

export function selectBluetoothStatus(state: RootState): BluetoothStatus {
  const isOn = selectIsBluetoothOn(state);
  if (selectPermissions(state).bluetooth !== 'granted') {
    return 'denied';
  }
  if (isOn === undefined) {
    return 'starting';
  }
  return isOn ? 'ready' : 'off';
}

/** Selects the paired sensors and the devices that are being paired. */
export const selectRequestedDevices = createSelector(
  [selectSensors, selectFoundDevices],
  (sensors, foundDevices): SensorIdentity[] => [
    ...sensors,
    ...foundDevices.filter(({status}) => status === 'connecting'),
  ],
);

export function selectHasRadar(state: RootState): boolean {
  return selectSensors(state).some(({roles}) => roles.includes('radar'));
}

/** While this is true, the workout replaces any other target within a second. */
export function selectIsTrainerFollowingWorkout(state: RootState): boolean {
  const {activity, workout} = selectSnapshot(state) ?? {};
  return (
    activity?.sport === 'indoorRide' &&
    workout?.progress.isTrainerControlled === true &&
    getCurrentTarget(workout, 'power') !== undefined
  );
}
