import type {DeviceServices} from '../device/deviceServices';
import type {Repositories} from '../storage/repositories';

/** The store's `extraArgument`, available to thunks and queries. */
export interface StoreDependencies {
  device: DeviceServices;
  repositories: Repositories;
}
