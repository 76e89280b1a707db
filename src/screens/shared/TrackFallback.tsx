import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {ErrorState} from '../../components/ErrorState';
import {Screen} from '../../components/Screen';
import {MapScreen} from '../../components/map/MapScreen';

interface Props {
  title: string;
  errorTitle: string;
  isError: boolean;
  onRetry(): void;
}

/** Replaces a `TrackScreen` whose content is loading or failed to load. */
export function TrackFallback({
  title,
  errorTitle,
  isError,
  onRetry,
}: Props): ReactElement {
  const navigation = useNavigation();
  return isError ? (
    <Screen title={title} onBack={navigation.goBack}>
      <ErrorState title={errorTitle} onRetry={onRetry} />
    </Screen>
  ) : (
    <MapScreen title={title} onBack={navigation.goBack}>
      <DetailSkeleton />
    </MapScreen>
  );
}
