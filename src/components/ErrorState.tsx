import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
  title: string;
  /** The cause. Defaults to a failed read from the phone's storage. */
  message?: string;
  onRetry(): void;
}

export function ErrorState({title, message, onRetry}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={title}
      message={message ?? t('storageReadFailed')}>
      <Button label={t('retry')} onPress={onRetry} />
    </EmptyState>
  );
}
