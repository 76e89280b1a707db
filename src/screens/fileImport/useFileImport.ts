import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {createStepOptions} from '../../device/createStepOptions';
import type {ExternalFile} from '../../device/documentPicker';
import type {TaskOptions} from '../../device/runTask';
import {selectImporter} from '../../domain/formats/importFile';
import {useProgress} from '../../hooks/useProgress';
import {useRuntime} from '../../hooks/useRuntime';
import {readImportFile} from '../../storage/readImportFile';
import type {ImportSheetsProps} from './ImportSheets';
import {describeImportError} from './describeImportError';
import type {FileImporter} from './fileImporter';
import {useImportQuestion} from './useImportQuestion';

const READING_FRACTION = 0.2;

interface FileImport {
  pickFile(): void;
  importFile(file: ExternalFile): void;
  /** Spread onto `ImportSheets`. */
  sheetsProps: ImportSheetsProps;
}

/** Passes a file to the importer of its format, with progress, Cancel and the failure's cause. */
export function useFileImport(importers: readonly FileImporter[]): FileImport {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const {runWithProgress, progressProps} = useProgress();
  const [fileName, setFileName] = useState('');
  const {question, askQuestion} = useImportQuestion();
  const [errorMessage, setErrorMessage] = useState<string>();
  const {documentPicker, fileSystem, logger} = runtime.device;

  async function runImporter(
    externalFile: ExternalFile,
    options: TaskOptions,
  ): Promise<void> {
    const readOptions = createStepOptions(options, 0, READING_FRACTION);
    const file = await readImportFile(fileSystem, externalFile, readOptions);
    await selectImporter(importers, file).importFile(file, {
      runtime,
      navigation,
      taskOptions: createStepOptions(options, READING_FRACTION, 1),
      askQuestion,
    });
  }

  function showError(error: unknown): void {
    setErrorMessage(describeImportError(error, logger));
  }

  function importFile(file: ExternalFile): void {
    question?.onClose();
    setErrorMessage(undefined);
    setFileName(file.name);
    runWithProgress(options => runImporter(file, options)).catch(showError);
  }

  function pickFile(): void {
    documentPicker
      .pickFiles({allowsMultiple: false})
      .then(([file]) => file && importFile(file), showError);
  }

  return {
    pickFile,
    importFile,
    sheetsProps: {
      fileName,
      progress: progressProps,
      question,
      errorMessage,
      onCloseResult: () => setErrorMessage(undefined),
    },
  };
}
