import type {Database as SqlJsDatabase} from 'sql.js';
import type {BuildConfiguration} from '../../src/device/buildConfiguration';
import type {DeviceServices} from '../../src/device/deviceServices';
import type {HttpClient} from '../../src/device/http';
import {FakeAppState} from './fakeAppState';
import {FakeBilling} from './fakeBilling';
import {FakeBluetooth} from './fakeBluetooth';
import {FakeClipboard} from './fakeClipboard';
import {FakeClock} from './fakeClock';
import {FakeConnectivity} from './fakeConnectivity';
import {FakeDatabase} from './fakeDatabase';
import {FakeDeviceInfo} from './fakeDeviceInfo';
import {FakeDocumentPicker} from './fakeDocumentPicker';
import {FakeFileSystem} from './fakeFileSystem';
import {FakeForegroundService} from './fakeForegroundService';
import {FakeKeepAwake} from './fakeKeepAwake';
import {FakeKeyValueStorage} from './fakeKeyValueStorage';
import {FakeLinking} from './fakeLinking';
import {FakeLocation} from './fakeLocation';
import {FakeLogger} from './fakeLogger';
import {FakeNetwork} from './fakeNetwork';
import {FakePermissions} from './fakePermissions';
import {FakeProcess} from './fakeProcess';
import {FakeSecureStorage} from './fakeSecureStorage';
import {FakeShareSheet} from './fakeShareSheet';
import {FakeSoundPlayer} from './fakeSoundPlayer';
import {FakeSpeech} from './fakeSpeech';

export interface FakeDeviceOptions {
  connection: SqlJsDatabase;
  /** Without it, every request fails as if the phone were offline. */
  serverUrl?: string;
  /** The initial wall-clock time. */
  timeMs: number;
}

/** A simulated phone. Its storage, clock and permissions outlive the app's process. */
export class FakeDevice implements DeviceServices {
  readonly process = new FakeProcess();
  readonly appState = new FakeAppState(this.process);
  readonly billing = new FakeBilling();
  readonly buildConfiguration: BuildConfiguration;
  readonly clipboard = new FakeClipboard();
  readonly bluetooth = new FakeBluetooth(this.process);
  readonly clock: FakeClock;
  readonly connectivity = new FakeConnectivity(this.process);
  readonly database: FakeDatabase;
  readonly deviceInfo = new FakeDeviceInfo();
  readonly fileSystem = new FakeFileSystem();
  readonly documentPicker = new FakeDocumentPicker(this.fileSystem);
  readonly foregroundService = new FakeForegroundService(this.process);
  readonly http: HttpClient;
  readonly keepAwake = new FakeKeepAwake();
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly linking = new FakeLinking(this.process);
  readonly location = new FakeLocation(this.process);
  readonly logger = new FakeLogger();
  readonly network: FakeNetwork;
  readonly permissions = new FakePermissions();
  readonly secureStorage = new FakeSecureStorage();
  readonly shareSheet = new FakeShareSheet(this.fileSystem);
  readonly soundPlayer = new FakeSoundPlayer();
  readonly speech: FakeSpeech;

  constructor({connection, serverUrl = '', timeMs}: FakeDeviceOptions) {
    this.buildConfiguration = {serverUrl, hasGoogleMapsKey: false};
    this.network = new FakeNetwork(
      this.process,
      this.connectivity,
      this.buildConfiguration,
    );
    this.http = this.network.http;
    this.clock = new FakeClock(this.process, timeMs);
    this.database = new FakeDatabase(connection, this.clock);
    this.speech = new FakeSpeech(this.process, this.clock);
  }
}
