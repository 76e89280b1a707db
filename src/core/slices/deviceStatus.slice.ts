import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PermissionName, PermissionStatus} from '../../device/permissions';

/** `disabled` means that location is switched off for the whole phone. */
export type GpsStatus = 'searching' | 'weak' | 'ready' | 'disabled';

interface DeviceStatus {
  permissions: Record<PermissionName, PermissionStatus>;
  gpsStatus: GpsStatus;
  isOnline: boolean;
  /** True while recorded data waits in memory because a write failed. */
  hasWriteFailure: boolean;
  /** True while no disk space is reserved for the recording. */
  isStorageLow: boolean;
  /** Whether the last attempt to speak failed. */
  hasSpeechFailure: boolean;
  /** True from a launch whose stored state was damaged until the user has been told. */
  isStateLost: boolean;
}

const initialState: DeviceStatus = {
  permissions: {
    location: 'denied',
    bluetooth: 'denied',
    notifications: 'denied',
  },
  gpsStatus: 'searching',
  isOnline: true,
  hasWriteFailure: false,
  isStorageLow: false,
  hasSpeechFailure: false,
  isStateLost: false,
};

export const deviceStatusSlice = createSlice({
  name: 'deviceStatus',
  initialState,
  reducers: {
    updateDeviceStatus(state, {payload}: PayloadAction<Partial<DeviceStatus>>) {
      Object.assign(state, payload);
    },
    setPermissionStatus(
      state,
      {
        payload,
      }: PayloadAction<{name: PermissionName; status: PermissionStatus}>,
    ) {
      state.permissions[payload.name] = payload.status;
    },
  },
  selectors: {
    selectPermissions: state => state.permissions,
    selectGpsStatus: state => state.gpsStatus,
    /** A missing permission takes precedence over the state of the signal. */
    selectLocationStatus: ({permissions, gpsStatus}) =>
      permissions.location === 'granted' ? gpsStatus : permissions.location,
    selectIsOnline: state => state.isOnline,
    selectHasWriteFailure: state => state.hasWriteFailure,
    selectIsStorageLow: state => state.isStorageLow,
    selectHasSpeechFailure: state => state.hasSpeechFailure,
    selectIsStateLost: state => state.isStateLost,
  },
});

export const {updateDeviceStatus, setPermissionStatus} =
  deviceStatusSlice.actions;
export const {
  selectPermissions,
  selectGpsStatus,
  selectLocationStatus,
  selectIsOnline,
  selectHasWriteFailure,
  selectIsStorageLow,
  selectHasSpeechFailure,
  selectIsStateLost,
} = deviceStatusSlice.selectors;
