import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ProgressSheet} from '../../components/ProgressSheet';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import type {ProgressProps} from '../../hooks/useProgress';
import {type ImportReport, ImportReportSheet} from './ImportReportSheet';
import {ImportSummary} from './ImportSummary';
import {QuestionSheet, type QuestionSheetProps} from './QuestionSheet';

export interface ImportSheetsProps {
  fileName: string;
  progress: ProgressProps;
  question?: QuestionSheetProps;
  report?: ImportReport;
  errorMessage?: string;
  onCloseResult(): void;
}

/** Shows the one sheet that the state of an import calls for. */
export function ImportSheets({
  fileName,
  progress,
  question,
  report,
  errorMessage,
  onCloseResult,
}: ImportSheetsProps): ReactElement {
  const {t} = useTranslation(['files', 'common']);
  if (question) {
    return <QuestionSheet {...question} />;
  }
  if (report) {
    return <ImportReportSheet {...report} onClose={onCloseResult} />;
  }
  if (errorMessage === undefined) {
    return (
      <ProgressSheet {...progress} title={t('importing')} message={fileName} />
    );
  }
  return (
    <Sheet isOpen onClose={onCloseResult}>
      <ImportSummary icon="file-alert-outline" color="danger">
        <Text variant="cardTitle" align="center">
          {errorMessage}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={3}>
          {fileName ? t('fileNotImported', {fileName}) : t('nothingImported')}
        </Text>
      </ImportSummary>
      <Button
        label={t('common:close')}
        variant="muted"
        onPress={onCloseResult}
      />
    </Sheet>
  );
}
