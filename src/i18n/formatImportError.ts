import {ImportError} from '../domain/formats/importError';
import {i18n} from './i18n';

/** Returns the user's message for any error that ended an import. */
export function formatImportError(error: unknown): string {
  return error instanceof ImportError
    ? i18n.t(`files:errors.${error.reason}`, {replace: error.parameters})
    : i18n.t('files:importFailed');
}
