import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useRuntime} from '../../hooks/useRuntime';
import {BackendError} from '../../services/backendError';

const EXPLAINED_CODES = [
  'rateLimited',
  'tierRequired',
  'unauthorized',
  'unreachable',
] as const;

/** Returns a function that shows a failed live tracking action, and logs an unexpected error. */
export function useFailureToast(): (error: unknown) => void {
  const {t} = useTranslation('liveTracking');
  const {device} = useRuntime();
  return error => {
    if (error instanceof BackendError) {
      const code = EXPLAINED_CODES.find(candidate => candidate === error.code);
      showToast('error', t(`errors.${code ?? 'unknown'}`));
    } else {
      device.logger.logError('A live tracking action failed', error);
      showToast('error', t('errors.unknown'));
    }
  };
}
