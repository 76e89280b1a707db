import type {DeviceServices} from '../device/deviceServices';
import {createRuntime, type Runtime} from './createRuntime';

export type RuntimeLoader = () => Promise<Runtime>;

/**
 * Returns a function that yields the process's one runtime, and tries again after
 * a failure. Android can mount the app several times in one process.
 */
export function createRuntimeLoader(device: DeviceServices): RuntimeLoader {
  let pendingRuntime: Promise<Runtime> | undefined;
  return () => {
    pendingRuntime ??= createRuntime(device).catch(error => {
      device.logger.logError('Creating the runtime failed', error);
      pendingRuntime = undefined;
      throw error;
    });
    return pendingRuntime;
  };
}
