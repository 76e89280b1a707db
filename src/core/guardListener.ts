import type {Logger} from '../device/logger';

/**
 * Logs an exception in `listener` instead of passing it to the emitter. Thrown
 * from a native event, it would end the process and with it the recording.
 */
export function guardListener<Values extends unknown[]>(
  logger: Logger,
  sourceName: string,
  listener: (...values: Values) => void,
): (...values: Values) => void {
  return (...values) => {
    try {
      listener(...values);
    } catch (error) {
      logger.logError(`A listener of the ${sourceName} failed`, error);
    }
  };
}
