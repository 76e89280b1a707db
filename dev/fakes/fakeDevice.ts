import type {Database as SqlJsDatabase} from 'sql.js';
import type {DeviceServices} from '../../src/device/deviceServices';
import {FakeAppState} from './fakeAppState';
import {FakeBilling} from './fakeBilling';
import {FakeClock} from './fakeClock';
import {FakeConnectivity} from './fakeConnectivity';
import {FakeDatabase} from './fakeDatabase';
import {FakeDeviceInfo} from './fakeDeviceInfo';
import {FakeDocumentPicker} from './fakeDocumentPicker';
import {FakeFileSystem} from './fakeFileSystem';
import {FakeForegroundService} from './fakeForegroundService';
import {FakeKeepAwake} from './fakeKeepAwake';
import {FakeKeyValueStorage} from './fakeKeyValueStorage';
import {FakeLocation} from './fakeLocation';
import {FakeLogger} from './fakeLogger';
import {FakePermissions} from './fakePermissions';
import {FakeProcess} from './fakeProcess';
import {FakeShareSheet} from './fakeShareSheet';
import {FakeSoundPlayer} from './fakeSoundPlayer';
import {FakeSpeech} from './fakeSpeech';

export interface FakeDeviceOptions {
  connection: SqlJsDatabase;
  /** The initial wall-clock time. */
  timeMs: number;
}

/** A simulated phone. Its storage, clock and permissions outlive the app's process. */
export class FakeDevice implements DeviceServices {
  readonly process = new FakeProcess();
  readonly appState = new FakeAppState(this.process);
  readonly billing = new FakeBilling();
  readonly clock: FakeClock;
  readonly connectivity = new FakeConnectivity(this.process);
  readonly database: FakeDatabase;
  readonly deviceInfo = new FakeDeviceInfo();
  readonly fileSystem = new FakeFileSystem();
  readonly documentPicker = new FakeDocumentPicker(this.fileSystem);
  readonly foregroundService = new FakeForegroundService(this.process);
  readonly keepAwake = new FakeKeepAwake();
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly location = new FakeLocation(this.process);
  readonly logger = new FakeLogger();
  readonly permissions = new FakePermissions();
  readonly shareSheet = new FakeShareSheet(this.fileSystem);
  readonly soundPlayer = new FakeSoundPlayer();
  readonly speech: FakeSpeech;

  constructor({connection, timeMs}: FakeDeviceOptions) {
    this.clock = new FakeClock(this.process, timeMs);
    this.database = new FakeDatabase(connection, this.clock);
    this.speech = new FakeSpeech(this.clock);
  }
}
