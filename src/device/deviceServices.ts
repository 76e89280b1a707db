import type {AppStateMonitor} from './appState';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {Database} from './database';
import type {DeviceInfo} from './deviceInfo';
import type {DocumentPicker} from './documentPicker';
import type {FileSystem} from './fileSystem';
import type {ForegroundService} from './foregroundService';
import type {KeepAwake} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocationReceiver} from './location';
import type {Logger} from './logger';
import type {Permissions} from './permissions';
import type {ShareSheet} from './shareSheet';
import type {SoundPlayer} from './soundPlayer';
import type {Speech} from './speech';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface DeviceServices {
  appState: AppStateMonitor;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  database: Database;
  deviceInfo: DeviceInfo;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  foregroundService: ForegroundService;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  location: LocationReceiver;
  logger: Logger;
  permissions: Permissions;
  shareSheet: ShareSheet;
  soundPlayer: SoundPlayer;
  speech: Speech;
}
