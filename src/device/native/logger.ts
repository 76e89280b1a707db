import type {Logger} from '../logger';

export const nativeLogger: Logger = {
  logError: (message, error) => console.error(message, error),
};
