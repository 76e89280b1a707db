import pino, {type DestinationStream, type Level, type Logger} from 'pino';

/** Omits an error's other properties, in which libraries put URLs, addresses and row values. */
function serializeError({name, code, stack}: NodeJS.ErrnoException): object {
  return {name, code, stack};
}

export function createLogger(
  level: Level,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
