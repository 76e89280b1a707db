import {useState} from 'react';
import {CancellationError} from '../../device/runTask';
import type {ImportSheetsProps} from './ImportSheets';
import type {ImportContext} from './fileImporter';

type QuestionState = Pick<ImportSheetsProps, 'question'> &
  Pick<ImportContext, 'askQuestion'>;

export function useImportQuestion(): QuestionState {
  const [question, setQuestion] = useState<QuestionState['question']>();
  return {
    question,
    askQuestion: content =>
      new Promise<number>((resolve, reject) =>
        setQuestion({
          ...content,
          onSelect: resolve,
          onClose: () =>
            reject(new CancellationError('No option was selected')),
        }),
      ).finally(() => setQuestion(undefined)),
  };
}
