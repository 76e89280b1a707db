import {createRequire} from 'node:module';
import {createGeoError} from './geoError';

/** Loads an optional native package, or throws `mapUnavailable` with the cause. */
export function loadEngine<Engine>(packageName: string): Engine {
  try {
    return createRequire(__filename)(packageName);
  } catch (error) {
    const [cause] = (error as Error).message.split('\n');
    throw createGeoError(
      'mapUnavailable',
      `${packageName} cannot be loaded on ${process.platform}-${process.arch}: ${cause}`,
    );
  }
}
