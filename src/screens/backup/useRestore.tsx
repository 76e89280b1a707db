import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressSheet} from '../../components/ProgressSheet';
import type {RestoreResult} from '../../controllers/backup/accountBackupController';
import type {TaskOptions} from '../../device/runTask';
import {useErrorMessage} from '../../hooks/useErrorMessage';
import {useProgress} from '../../hooks/useProgress';
import {useRuntime} from '../../hooks/useRuntime';
import {i18n} from '../../i18n/i18n';
import {BackendError} from '../../services/backendError';
import {
  type ImportReport,
  ImportReportSheet,
} from '../fileImport/ImportReportSheet';
import {describeImportError} from '../fileImport/describeImportError';

const COUNTED_TABLES = [
  'activities',
  'routes',
  'workouts',
  'planDays',
  'segments',
] as const;

interface Restore {
  /** `sourceName` is shown with the progress and with a failure. */
  runRestore(
    sourceName: string,
    restore: (options: TaskOptions) => Promise<RestoreResult>,
  ): Promise<void>;
  /** Shows the progress, then the result. */
  restoreSheet: ReactElement;
}

function createReport({
  addedCounts,
  existingCount,
  failedNames = [],
}: RestoreResult): ImportReport {
  const items = COUNTED_TABLES.filter(table => addedCounts[table])
    .map(table =>
      i18n.t(`backup:restore.counts.${table}`, {
        count: addedCounts[table] ?? 0,
      }),
    )
    .join(', ');
  const sentences = [
    items && i18n.t('backup:restore.added', {items}),
    existingCount > 0 &&
      i18n.t('backup:restore.existing', {count: existingCount}),
  ];
  return {
    title: i18n.t('backup:restore.finished'),
    message: sentences.filter(Boolean).join(' '),
    failures: failedNames.map(name => ({
      name,
      reason: i18n.t('backup:restore.unreadable'),
    })),
  };
}

export function useRestore(onRestored?: () => void): Restore {
  const {t} = useTranslation('backup');
  const getErrorMessage = useErrorMessage();
  const {logger} = useRuntime().device;
  const {runWithProgress, progressProps} = useProgress();
  const [sourceName, setSourceName] = useState('');
  const [report, setReport] = useState<ImportReport>();

  const runRestore: Restore['runRestore'] = async (name, restore) => {
    setSourceName(name);
    try {
      const result = await runWithProgress(restore);
      if (result) {
        setReport(createReport(result));
        onRestored?.();
      }
    } catch (error) {
      const reason =
        error instanceof BackendError
          ? getErrorMessage(error)
          : describeImportError(error, logger);
      setReport({
        title: t('restore.failed.title'),
        message: t('restore.failed.message'),
        failures: [{name, reason}],
      });
    }
  };

  return {
    runRestore,
    restoreSheet: report ? (
      <ImportReportSheet {...report} onClose={() => setReport(undefined)} />
    ) : (
      <ProgressSheet
        {...progressProps}
        title={t('restore.progress')}
        message={sourceName}
      />
    ),
  };
}
