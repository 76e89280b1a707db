import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import type {TaskOptions} from '../device/runTask';
import {type ProgressProps, useProgress} from './useProgress';
import {useRuntime} from './useRuntime';

interface ActivityChange {
  /** Runs `change` and shows its failure. The user can cancel it through `options`. */
  runChange(change: (options: TaskOptions) => Promise<void>): Promise<void>;
  /** Spread onto a `ProgressSheet` if the change can take long. */
  progressProps: ProgressProps;
}

export function useActivityChange(): ActivityChange {
  const {t} = useTranslation('history');
  const {device} = useRuntime();
  const {runWithProgress, progressProps} = useProgress();
  return {
    progressProps,
    async runChange(change) {
      try {
        await runWithProgress(change);
      } catch (error) {
        device.logger.logError('Changing an activity failed', error);
        showToast('error', t('changeFailed'));
      }
    },
  };
}
