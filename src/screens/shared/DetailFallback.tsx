import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {TrackFallback} from './TrackFallback';

const DELETED_ICONS = {
  routes: 'map-marker-off-outline',
  segments: 'flag-off-outline',
} as const;

interface Props {
  namespace: keyof typeof DELETED_ICONS;
  /** `currentData` is null after a deletion. */
  query: {currentData?: unknown; isError: boolean; refetch(): void};
}

/** Replaces the detail of a route or a segment that is loading, unreadable or deleted. */
export function DetailFallback({namespace, query}: Props): ReactElement {
  const {t} = useTranslation(namespace);
  const navigation = useNavigation();

  if (query.currentData === null) {
    return (
      <Screen title={t('detail.title')} onBack={navigation.goBack}>
        <EmptyState
          icon={DELETED_ICONS[namespace]}
          title={t('detail.deletedTitle')}
          message={t('detail.deletedMessage')}
        />
      </Screen>
    );
  }
  return (
    <TrackFallback
      title={t('detail.title')}
      errorTitle={t('detail.loadFailed')}
      isError={query.isError}
      onRetry={query.refetch}
    />
  );
}
