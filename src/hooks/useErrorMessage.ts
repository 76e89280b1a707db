import {useTranslation} from 'react-i18next';
import {BackendError} from '../services/backendError';
import {useRuntime} from './useRuntime';

const EXPLAINED_CODES = ['invalidCode', 'mailFailed', 'unreachable'] as const;

/** Returns a function that words a failed account request for the user, and logs an unexpected error. */
export function useErrorMessage(): (error: unknown) => string {
  const {t} = useTranslation('account');
  const {device} = useRuntime();
  return error => {
    if (!(error instanceof BackendError)) {
      device.logger.logError('An account request failed', error);
      return t('errors.unknown');
    }
    if (error.code === 'rateLimited') {
      return t('errors.rateLimited', {
        count: Math.ceil((error.retryAfterS ?? 1) / 60),
      });
    }
    return t(
      `errors.${EXPLAINED_CODES.find(code => code === error.code) ?? 'unknown'}`,
    );
  };
}
