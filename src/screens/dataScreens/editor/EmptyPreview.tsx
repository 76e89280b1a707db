import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';

export function EmptyPreview(): ReactElement {
  const {t} = useTranslation('dataScreens');
  return (
    <View style={styles.preview}>
      <EmptyState
        icon="view-grid-plus-outline"
        title={t('editor.emptyTitle')}
        message={t('editor.emptyMessage')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {flex: 1, justifyContent: 'center'},
});
