import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {ListRow} from '../../components/ListRow';
import {ProgressSheet} from '../../components/ProgressSheet';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {type ImportReport, ImportReportSheet} from './ImportReportSheet';
import {ImportSummary} from './ImportSummary';
import type {ImportQuestion} from './fileImporter';

/** More options are shown in a virtualized list of fixed height. */
const MAX_INLINE_OPTION_COUNT = 6;

interface QuestionSheetProps extends ImportQuestion {
  onSelect(optionIndex: number): void;
  onClose(): void;
}

export interface ImportSheetsProps {
  fileName: string;
  progress: {isOpen: boolean; fraction: number; onCancel(): void};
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

function QuestionSheet({
  title,
  message,
  options,
  onSelect,
  onClose,
}: QuestionSheetProps): ReactElement {
  const hasList = options.length > MAX_INLINE_OPTION_COUNT;
  const rows = options.map((option, index) => (
    <ListRow key={index} {...option} onPress={() => onSelect(index)} />
  ));
  return (
    <Sheet isOpen hasList={hasList} title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {hasList ? (
        <FlatList
          data={rows}
          ItemSeparatorComponent={Divider}
          renderItem={({item}) => item}
        />
      ) : (
        <RowGroup>{rows}</RowGroup>
      )}
    </Sheet>
  );
}
