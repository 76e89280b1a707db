import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import type {ButtonVariant} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {MapScreen} from '../../components/map/MapScreen';
import type {MapMarker, MapPolyline} from '../../components/map/mapContent';
import {useMapSource} from '../../hooks/useMapSource';

export interface TrackScreenProps extends PropsWithChildren {
  title: string;
  /** The map fits the first one, which is the whole track. */
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
  footer?: ReactNode;
  /** Returns the header's buttons in the variant that suits the frame. */
  renderActions?(variant: ButtonVariant): ReactNode;
}

/** The frame of a screen about an activity. It starts with a map if the track has positions. */
export function TrackScreen({
  polylines,
  markers,
  renderActions,
  children,
  ...frameProps
}: TrackScreenProps): ReactElement {
  const navigation = useNavigation();
  const source = useMapSource();
  const [{points}] = polylines;

  if (points.length === 0) {
    return (
      <Screen
        {...frameProps}
        actions={renderActions?.('header')}
        onBack={navigation.goBack}>
        {children}
      </Screen>
    );
  }
  return (
    <MapScreen
      {...frameProps}
      map={{source, camera: {mode: 'fit', points}, polylines, markers}}
      actions={renderActions?.('surface')}
      onBack={navigation.goBack}>
      {children}
    </MapScreen>
  );
}
