import type {DeviceServices} from '../device/deviceServices';
import type {BackendClient} from '../services/backendClient';
import type {Repositories} from '../storage/repositories';

/** The store's `extraArgument`, available to thunks and queries. */
export interface StoreDependencies {
  backend: BackendClient;
  device: DeviceServices;
  repositories: Repositories;
}
