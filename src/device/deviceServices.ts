import type {AppStateMonitor} from './appState';
import type {Billing} from './billing';
import type {Bluetooth} from './bluetooth';
import type {BuildConfiguration} from './buildConfiguration';
import type {Clipboard} from './clipboard';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {Database} from './database';
import type {DeviceInfo} from './deviceInfo';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {ForegroundService} from './foregroundService';
import type {HttpClient} from './http';
import type {KeepAwake} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {Linking} from './linking';
import type {LocationReceiver} from './location';
import type {Logger} from './logger';
import type {MapViewComponent} from './mapView';
import type {Permissions} from './permissions';
import type {SecureStorage} from './secureStorage';
import type {ShareSheet} from './shareSheet';
import type {SoundPlayer} from './soundPlayer';
import type {Speech} from './speech';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface DeviceServices {
  appState: AppStateMonitor;
  billing: Billing;
  bluetooth: Bluetooth;
  buildConfiguration: BuildConfiguration;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  /** Absent on a device without Google's map SDK. */
  GoogleMapView?: MapViewComponent;
  foregroundService: ForegroundService;
  http: HttpClient;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  linking: Linking;
  location: LocationReceiver;
  logger: Logger;
  permissions: Permissions;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  soundPlayer: SoundPlayer;
  speech: Speech;
}
