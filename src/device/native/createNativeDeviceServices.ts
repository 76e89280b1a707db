// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../deviceServices';
import {nativeAppState} from './appState';
import {nativeBilling} from './billing';
import {nativeClock} from './clock';
import {createNativeConnectivity} from './connectivity';
import {nativeDatabase} from './database';
import {nativeDeviceInfo} from './deviceInfo';
import {nativeDocumentPicker} from './documentPicker';
import {nativeFileSystem} from './fileSystem';
import {createNativeForegroundService} from './foregroundService';
import {nativeKeepAwake} from './keepAwake';
import {nativeLocation} from './location';
import {nativeLogger} from './logger';
import {nativePermissions} from './permissions';
import {nativeShareSheet} from './shareSheet';
import {nativeSoundPlayer} from './soundPlayer';
import {nativeSpeech} from './speech';

export function createNativeDeviceServices(): DeviceServices {
  return {
    appState: nativeAppState,
    billing: nativeBilling,
    clock: nativeClock,
    connectivity: createNativeConnectivity(),
    database: nativeDatabase,
    deviceInfo: nativeDeviceInfo,
    documentPicker: nativeDocumentPicker,
    fileSystem: nativeFileSystem,
    foregroundService: createNativeForegroundService(),
    keepAwake: nativeKeepAwake,
    keyValueStorage: AsyncStorage,
    location: nativeLocation,
    logger: nativeLogger,
    permissions: nativePermissions,
    shareSheet: nativeShareSheet,
    soundPlayer: nativeSoundPlayer,
    speech: nativeSpeech,
  };
}
