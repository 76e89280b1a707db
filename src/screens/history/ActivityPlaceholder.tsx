import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {MapScreen} from '../../components/map/MapScreen';

interface Props {
  isError: boolean;
  onRetry(): void;
}

/** The screen of an activity that is loading or failed to load. */
export function ActivityPlaceholder({isError, onRetry}: Props): ReactElement {
  const {t} = useTranslation('history');
  const navigation = useNavigation();

  if (isError) {
    return (
      <Screen onBack={navigation.goBack}>
        <ErrorState title={t('detail.loadFailed')} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <MapScreen onBack={navigation.goBack}>
      <DetailSkeleton />
    </MapScreen>
  );
}
