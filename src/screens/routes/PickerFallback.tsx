import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {ListSkeleton} from '../../components/ListSkeleton';

interface Props {
  isError: boolean;
  onRetry(): void;
}

/** Replaces the routes of a picker while they are loading or failed to load. */
export function PickerFallback({isError, onRetry}: Props): ReactElement {
  const {t} = useTranslation(['routes', 'common']);
  if (!isError) {
    return <ListSkeleton rowCount={3} />;
  }
  return (
    <Banner
      icon="alert-circle-outline"
      variant="danger"
      title={t('loadFailed')}
      message={t('common:storageReadFailed')}
      action={{label: t('common:retry'), onPress: onRetry}}
    />
  );
}
