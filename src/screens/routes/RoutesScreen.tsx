import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';

export function RoutesScreen(): ReactElement {
  const {t} = useTranslation('routes');
  return (
    <Screen title={t('title')}>
      <EmptyState title={t('empty.title')} message={t('empty.message')} />
    </Screen>
  );
}
