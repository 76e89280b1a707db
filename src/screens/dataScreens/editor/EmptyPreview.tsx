import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';

export function EmptyPreview(): ReactElement {
  const {t} = useTranslation('dataScreens');
  return (
    <EmptyState
      icon="view-grid-plus-outline"
      title={t('editor.emptyTitle')}
      message={t('editor.emptyMessage')}
    />
  );
}
