import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Divider} from '../../components/Divider';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {ProgressSheet} from '../../components/ProgressSheet';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {SPACING} from '../../theme/sizes';
import type {ImportQuestion} from './fileImporter';

interface QuestionSheetProps extends ImportQuestion {
  onSelect(optionIndex: number): void;
  onClose(): void;
}

export interface ImportSheetsProps {
  fileName: string;
  progress: {isOpen: boolean; fraction: number; onCancel(): void};
  question?: QuestionSheetProps;
  errorMessage?: string;
  onCloseError(): void;
}

/** Shows the one sheet that the state of an import calls for. */
export function ImportSheets({
  fileName,
  progress,
  question,
  errorMessage,
  onCloseError,
}: ImportSheetsProps): ReactElement {
  const {t} = useTranslation(['files', 'common']);
  if (question) {
    return <QuestionSheet {...question} />;
  }
  if (errorMessage === undefined) {
    return (
      <ProgressSheet {...progress} title={t('importing')} message={fileName} />
    );
  }
  return (
    <Sheet isOpen onClose={onCloseError}>
      <View role="alert" style={styles.error}>
        <IconBadge icon="file-alert-outline" color="danger" size={64} />
        <Text variant="cardTitle" align="center">
          {errorMessage}
        </Text>
        <Text color="textSecondary" align="center" numberOfLines={3}>
          {fileName ? t('fileNotImported', {fileName}) : t('nothingImported')}
        </Text>
      </View>
      <Button
        label={t('common:close')}
        variant="muted"
        onPress={onCloseError}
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
  return (
    <Sheet isOpen hasList title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <FlatList
        data={options}
        ItemSeparatorComponent={Divider}
        renderItem={({item, index}) => (
          <ListRow {...item} onPress={() => onSelect(index)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: {alignItems: 'center', gap: SPACING.s, paddingBottom: SPACING.xs},
});
