import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RadarState} from '../../domain/sensors/radar';
import type {ConnectionStatus} from '../../domain/sensors/sensor';
import type {SensorValues} from '../../domain/sensors/sensorValues';
import type {TrainerState} from '../../domain/sensors/trainer';

export interface SensorStatus {
  connection: ConnectionStatus;
  values: SensorValues;
  /** The time since the last valid packet. */
  readingAgeS?: number;
}

interface SensorStatusState {
  /** Absent until the system has reported it, which needs the permission. */
  isBluetoothOn?: boolean;
  /** By sensor id. Current only while a screen calls `SensorController.watchStatuses`. */
  statuses: Partial<Record<string, SensorStatus>>;
  radar?: RadarState;
  trainer?: TrainerState;
}

const initialState: SensorStatusState = {statuses: {}};
const UNKNOWN_STATUS: SensorStatus = {connection: 'searching', values: {}};

export const sensorStatusSlice = createSlice({
  name: 'sensorStatus',
  initialState,
  reducers: {
    updateSensorStatus: (
      state,
      {payload}: PayloadAction<Partial<SensorStatusState>>,
    ) => ({...state, ...payload}),
  },
  selectors: {
    selectIsBluetoothOn: state => state.isBluetoothOn,
    selectSensorStatus: (state, sensorId: string) =>
      state.statuses[sensorId] ?? UNKNOWN_STATUS,
    selectRadar: state => state.radar,
    selectTrainer: state => state.trainer,
  },
});

export const {updateSensorStatus} = sensorStatusSlice.actions;
export const {
  selectIsBluetoothOn,
  selectSensorStatus,
  selectRadar,
  selectTrainer,
} = sensorStatusSlice.selectors;
