import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {restoreArchiveFile} from '../../controllers/backup/archiveBackup';
import {useRuntime} from '../../hooks/useRuntime';
import {QuestionSheet} from '../fileImport/QuestionSheet';
import {describeImportError} from '../fileImport/describeImportError';
import {useImportQuestion} from '../fileImport/useImportQuestion';
import {promptForProfile} from './promptForProfile';
import {useRestore} from './useRestore';

interface ArchiveRestore {
  /** Opens the document picker and restores the chosen file. */
  pickArchive(): void;
  restoreSheet: ReactElement;
}

export function useArchiveRestore(onRestored?: () => void): ArchiveRestore {
  const {t} = useTranslation('backup');
  const runtime = useRuntime();
  const {runRestore, restoreSheet} = useRestore(onRestored);
  const {question, askQuestion} = useImportQuestion();
  const {documentPicker, logger} = runtime.device;

  async function pickArchive(): Promise<void> {
    try {
      const [file] = await documentPicker.pickFiles({allowsMultiple: false});
      if (file) {
        runRestore(file.name || t('archive.title'), options =>
          restoreArchiveFile(runtime, file, {
            ...options,
            chooseProfile: versions => promptForProfile(versions, askQuestion),
          }),
        );
      }
    } catch (error) {
      showToast('error', describeImportError(error, logger));
    }
  }

  return {
    pickArchive,
    restoreSheet: question ? <QuestionSheet {...question} /> : restoreSheet,
  };
}
