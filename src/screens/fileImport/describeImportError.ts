import type {Logger} from '../../device/logger';
import {ImportError} from '../../domain/formats/importError';
import {formatImportError} from '../../i18n/formatImportError';

/** Returns the user's message, and logs an error that the file did not cause. */
export function describeImportError(error: unknown, logger: Logger): string {
  if (!(error instanceof ImportError)) {
    logger.logError('Importing a file failed', error);
  }
  return formatImportError(error);
}
