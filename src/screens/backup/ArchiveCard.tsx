import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressSheet} from '../../components/ProgressSheet';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import {
  exportArchive,
  restoreArchiveFile,
} from '../../controllers/backup/archiveBackup';
import {useFileExport} from '../../hooks/useFileExport';
import {useRuntime} from '../../hooks/useRuntime';
import {describeImportError} from '../fileImport/describeImportError';
import {useRestore} from './useRestore';

export function ArchiveCard(): ReactElement {
  const {t} = useTranslation('backup');
  const runtime = useRuntime();
  const {exportFile, progressProps} = useFileExport();
  const {runRestore, restoreSheet} = useRestore();
  const {documentPicker, logger} = runtime.device;

  async function handleRestore(): Promise<void> {
    try {
      const [file] = await documentPicker.pickFiles({allowsMultiple: false});
      if (file) {
        runRestore(file.name || t('archive.title'), options =>
          restoreArchiveFile(runtime, file, options),
        );
      }
    } catch (error) {
      showToast('error', describeImportError(error, logger));
    }
  }

  return (
    <>
      <Card title={t('archive.title')}>
        <Text color="textSecondary">{t('archive.message')}</Text>
        <Button
          label={t('archive.export')}
          icon="tray-arrow-up"
          onPress={() => exportFile(options => exportArchive(runtime, options))}
        />
        <Button
          label={t('archive.restore')}
          icon="tray-arrow-down"
          variant="tinted"
          onPress={handleRestore}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('restore.hint')}
        </Text>
      </Card>
      <ProgressSheet {...progressProps} title={t('archive.progress')} />
      {restoreSheet}
    </>
  );
}
