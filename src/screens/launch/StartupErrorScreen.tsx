import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';

export function StartupErrorScreen({onRetry}: {onRetry(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ErrorState
        title={t('startupFailed.title')}
        message={t('startupFailed.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
