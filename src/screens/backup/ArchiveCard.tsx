import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ProgressSheet} from '../../components/ProgressSheet';
import {Text} from '../../components/Text';
import {exportArchive} from '../../controllers/backup/archiveBackup';
import {useFileExport} from '../../hooks/useFileExport';
import {useRuntime} from '../../hooks/useRuntime';
import {useArchiveRestore} from './useArchiveRestore';

export function ArchiveCard(): ReactElement {
  const {t} = useTranslation('backup');
  const runtime = useRuntime();
  const {exportFile, progressProps} = useFileExport();
  const {pickArchive, restoreSheet} = useArchiveRestore();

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
          onPress={pickArchive}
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
