// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../deviceServices';
import {createHttpClient} from '../http';
import {nativeAppState} from './appState';
import {nativeBilling} from './billing';
import {nativeBluetooth} from './bluetooth';
import {nativeBuildConfiguration} from './buildConfiguration';
import {nativeClipboard} from './clipboard';
import {nativeClock} from './clock';
import {createNativeConnectivity} from './connectivity';
import {nativeDatabase} from './database';
import {nativeDeviceInfo} from './deviceInfo';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFileSystem} from './fileSystem';
import {createNativeForegroundService} from './foregroundService';
import {GoogleMapView} from './googleMap/GoogleMapView';
import {nativeKeepAwake} from './keepAwake';
import {nativeLinking} from './linking';
import {nativeLocation} from './location';
import {nativeLogger} from './logger';
import {nativePermissions} from './permissions';
import {nativeSecureStorage} from './secureStorage';
import {nativeShareSheet} from './shareSheet';
import {nativeSoundPlayer} from './soundPlayer';
import {nativeSpeech} from './speech';

export function createNativeDeviceServices(): DeviceServices {
  return {
    appState: nativeAppState,
    billing: nativeBilling,
    bluetooth: nativeBluetooth,
    buildConfiguration: nativeBuildConfiguration,
    clipboard: nativeClipboard,
    clock: nativeClock,
    connectivity: createNativeConnectivity(),
    database: nativeDatabase,
    deviceInfo: nativeDeviceInfo,
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    GoogleMapView,
    foregroundService: createNativeForegroundService(),
    http: createHttpClient(nativeBuildConfiguration),
    keepAwake: nativeKeepAwake,
    keyValueStorage: AsyncStorage,
    linking: nativeLinking,
    location: nativeLocation,
    logger: nativeLogger,
    permissions: nativePermissions,
    secureStorage: nativeSecureStorage,
    shareSheet: nativeShareSheet,
    soundPlayer: nativeSoundPlayer,
    speech: nativeSpeech,
  };
}
