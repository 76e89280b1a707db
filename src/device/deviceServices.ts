import type {AppStateMonitor} from './appState';
import type {Billing} from './billing';
import type {Clock} from './clock';
import type {Connectivity} from './connectivity';
import type {Database} from './database';
import type {DeviceInfo} from './deviceInfo';
import type {ForegroundService} from './foregroundService';
import type {KeepAwake} from './keepAwake';
import type {KeyValueStorage} from './keyValueStorage';
import type {LocationReceiver} from './location';
import type {Logger} from './logger';
import type {Permissions} from './permissions';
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
  foregroundService: ForegroundService;
  keepAwake: KeepAwake;
  keyValueStorage: KeyValueStorage;
  location: LocationReceiver;
  logger: Logger;
  permissions: Permissions;
  soundPlayer: SoundPlayer;
  speech: Speech;
}
