import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {useEntitlement} from '../../hooks/useEntitlement';

export function TrainingScreen(): ReactElement {
  const {t} = useTranslation('training');
  const {isEntitled, openUpgrade} = useEntitlement('workouts');
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="lightning-bolt"
        title={t('own.empty.title')}
        message={t('own.empty.message')}>
        {!isEntitled && (
          <Button icon="lock" label={t('own.add')} onPress={openUpgrade} />
        )}
      </EmptyState>
    </Screen>
  );
}
