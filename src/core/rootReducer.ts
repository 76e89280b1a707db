import {combineSlices} from '@reduxjs/toolkit';
import {backendApi} from '../services/backendApi';
import {localApi} from './queries/localApi';
import {accountSlice} from './slices/account.slice';
import {bikesSlice} from './slices/bikes.slice';
import {dataScreensSlice} from './slices/dataScreens.slice';
import {deviceStatusSlice} from './slices/deviceStatus.slice';
import {guidanceSlice} from './slices/guidance.slice';
import {liveSlice} from './slices/live.slice';
import {liveTrackingSlice} from './slices/liveTracking.slice';
import {offlineAreasSlice} from './slices/offlineAreas.slice';
import {pairingSlice} from './slices/pairing.slice';
import {privacyZonesSlice} from './slices/privacyZones.slice';
import {profileSlice} from './slices/profile.slice';
import {recordingSlice} from './slices/recording.slice';
import {routesSlice} from './slices/routes.slice';
import {segmentsSlice} from './slices/segments.slice';
import {sensorStatusSlice} from './slices/sensorStatus.slice';
import {sensorsSlice} from './slices/sensors.slice';
import {servicesSlice} from './slices/services.slice';
import {settingsSlice} from './slices/settings.slice';
import {subscriptionSlice} from './slices/subscription.slice';
import {trainingSlice} from './slices/training.slice';
import {upgradeSlice} from './slices/upgrade.slice';
import {weatherSlice} from './slices/weather.slice';

/** Stored by redux-persist as one value, so each must stay small. */
export const PERSISTED_SLICES = [
  accountSlice,
  bikesSlice,
  dataScreensSlice,
  liveTrackingSlice,
  guidanceSlice,
  privacyZonesSlice,
  profileSlice,
  recordingSlice,
  routesSlice,
  segmentsSlice,
  sensorsSlice,
  servicesSlice,
  settingsSlice,
  subscriptionSlice,
  trainingSlice,
] as const;

export const rootReducer = combineSlices(
  ...PERSISTED_SLICES,
  backendApi,
  deviceStatusSlice,
  liveSlice,
  localApi,
  offlineAreasSlice,
  pairingSlice,
  sensorStatusSlice,
  upgradeSlice,
  weatherSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
