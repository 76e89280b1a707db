import {useTranslation} from 'react-i18next';
import {showToast} from '../components/Toast';
import type {TaskOptions} from '../device/runTask';
import type {SharableFile} from '../storage/shareExportFile';
import {type ProgressProps, useProgress} from './useProgress';
import {useRuntime} from './useRuntime';

interface FileExport {
  exportFile(
    writeFile: (options: TaskOptions) => Promise<SharableFile>,
  ): Promise<void>;
  /** Spread onto a `ProgressSheet`. */
  progressProps: ProgressProps;
}

/** Writes a file with progress and Cancel, then opens the system's share sheet. */
export function useFileExport(): FileExport {
  const {t} = useTranslation('files');
  const {logger, shareSheet} = useRuntime().device;
  const {runWithProgress, progressProps} = useProgress();
  return {
    progressProps,
    async exportFile(writeFile) {
      try {
        const file = await runWithProgress(writeFile);
        if (file) {
          await shareSheet.shareFile(file.path, file.mimeType);
        }
      } catch (error) {
        logger.logError('Exporting a file failed', error);
        showToast('error', t('exportFailed'));
      }
    },
  };
}
