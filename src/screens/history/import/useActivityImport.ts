import {useState} from 'react';
import {
  importActivityFile,
  type ImportedActivity,
} from '../../../controllers/activities/importActivityFile';
import {createItemOptions} from '../../../device/createStepOptions';
import type {ExternalFile} from '../../../device/documentPicker';
import {CancellationError, type TaskOptions} from '../../../device/runTask';
import {useProgress} from '../../../hooks/useProgress';
import {useRuntime} from '../../../hooks/useRuntime';
import {i18n} from '../../../i18n/i18n';
import {joinDetails} from '../../../i18n/joinDetails';
import {readImportFile} from '../../../storage/readImportFile';
import type {
  ImportFailure,
  ImportReport,
} from '../../fileImport/ImportReportSheet';
import type {ImportSheetsProps} from '../../fileImport/ImportSheets';
import {describeImportError} from '../../fileImport/describeImportError';
import {useImportQuestion} from '../../fileImport/useImportQuestion';
import {promptForSport} from './activityImporter';

type Result = ImportedActivity | ImportFailure;

interface ActivityImport {
  pickFiles(): void;
  /** Spread onto `ImportSheets`. */
  sheetsProps: ImportSheetsProps;
}

function createReport(results: Result[]): ImportReport {
  const failures = results.filter(result => 'reason' in result);
  const activities = results.filter(result => 'activityId' in result);
  const duplicateCount = activities.filter(item => item.isDuplicate).length;
  const addedCount = activities.length - duplicateCount;
  return {
    title: i18n.t('sharing:import.added', {count: addedCount}),
    message: joinDetails([
      duplicateCount > 0 &&
        i18n.t('sharing:import.duplicates', {count: duplicateCount}),
      failures.length > 0 &&
        i18n.t('sharing:import.failures', {count: failures.length}),
    ]),
    failures,
  };
}

/** Imports many FIT and GPX files. A file that fails does not stop the others. */
export function useActivityImport(): ActivityImport {
  const runtime = useRuntime();
  const {runWithProgress, progressProps} = useProgress();
  const {question, askQuestion} = useImportQuestion();
  const [fileLabel, setFileLabel] = useState('');
  const [outcome, setOutcome] =
    useState<Pick<ImportSheetsProps, 'report' | 'errorMessage'>>();
  const {documentPicker, fileSystem, logger} = runtime.device;

  async function importFile(
    externalFile: ExternalFile,
    options: TaskOptions,
  ): Promise<Result[]> {
    const name = externalFile.name || i18n.t('sharing:import.unnamedFile');
    try {
      const file = await readImportFile(fileSystem, externalFile, {
        signal: options.signal,
      });
      return await importActivityFile(runtime, file, {
        ...options,
        chooseSport: () => promptForSport(name, askQuestion),
      });
    } catch (error) {
      if (error instanceof CancellationError) {
        throw error;
      }
      return [{name, reason: describeImportError(error, logger)}];
    }
  }

  async function importFiles(files: ExternalFile[]): Promise<void> {
    const results: Result[] = [];
    await runWithProgress(async options => {
      for (const [index, file] of files.entries()) {
        const position = i18n.t('pagePosition', {
          pageNumber: index + 1,
          pageCount: files.length,
        });
        setFileLabel(joinDetails([files.length > 1 && position, file.name]));
        results.push(
          ...(await importFile(
            file,
            createItemOptions(options, index, files.length),
          )),
        );
      }
    });
    if (results.length > 0) {
      setOutcome({report: createReport(results)});
    }
  }

  function pickFiles(): void {
    documentPicker
      .pickFiles({allowsMultiple: true})
      .then(importFiles, error =>
        setOutcome({errorMessage: describeImportError(error, logger)}),
      );
  }

  return {
    pickFiles,
    sheetsProps: {
      ...outcome,
      fileName: fileLabel,
      progress: progressProps,
      question,
      onCloseResult: () => setOutcome(undefined),
    },
  };
}
