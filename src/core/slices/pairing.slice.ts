import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SensorIdentity} from '../../domain/sensors/sensor';
import {upsertItem} from '../upsertItem';
import {addSensor} from './sensors.slice';

type ScanStatus = 'idle' | 'scanning' | 'failed';

export interface FoundDevice extends SensorIdentity {
  status: 'available' | 'unsupported' | 'connecting' | 'failed';
}

interface PairingState {
  scanStatus: ScanStatus;
  /** The devices that are not paired, in the order in which they were found. */
  foundDevices: FoundDevice[];
}

const initialState: PairingState = {scanStatus: 'idle', foundDevices: []};

export const pairingSlice = createSlice({
  name: 'pairing',
  initialState,
  reducers: {
    beginScan: ({foundDevices}) => ({
      scanStatus: 'scanning' as const,
      foundDevices: foundDevices.filter(({status}) => status === 'connecting'),
    }),
    endScan(state, {payload}: PayloadAction<'idle' | 'failed'>) {
      state.scanStatus = payload;
    },
    saveFoundDevice({foundDevices}, {payload}: PayloadAction<FoundDevice>) {
      upsertItem(foundDevices, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(addSensor, (state, {payload: sensor}) => {
      state.foundDevices = state.foundDevices.filter(
        ({id}) => id !== sensor.id,
      );
    }),
  selectors: {
    selectScanStatus: state => state.scanStatus,
    selectFoundDevices: state => state.foundDevices,
    selectFoundDevice: (state, deviceId: string) =>
      state.foundDevices.find(({id}) => id === deviceId),
  },
});

export const {beginScan, endScan, saveFoundDevice} = pairingSlice.actions;
export const {selectScanStatus, selectFoundDevices, selectFoundDevice} =
  pairingSlice.selectors;
