import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {ActivityMap} from '../../../components/map/ActivityMap';
import type {GeoPoint} from '../../../domain/geo/point';
import type {MapCamera} from '../../../domain/map/camera';
import {useMapSource} from '../../../hooks/useMapSource';
import {useSettings} from '../../../hooks/useSettings';
import {SPACING} from '../../../theme/sizes';
import {useSegmentOverlays} from '../../segments/live/useSegmentOverlays';
import {useSwipeLock} from '../swipeLock';
import type {TileProps} from '../tileProps';
import {MapTileControls} from './MapTileControls';
import {useRiderOverlays} from './useRiderOverlays';
import {useRouteOverlays} from './useRouteOverlays';

const INITIAL_ZOOM = 15;
/** Heading-up lowers the rider, to show more of the way ahead. */
const HEADING_UP_INSET_FRACTION = 0.3;
/** On a smaller tile the controls would cover the rider. */
const MIN_SIZE_FOR_CONTROLS = {width: 150, height: 130};

/** While it follows the rider it does not pan, so a swipe across it turns the page. */
export function MapTile({size}: TileProps): ReactElement {
  const {t} = useTranslation('maps');
  const [{isMapHeadingUp}] = useSettings();
  const rider = useRiderOverlays();
  const segment = useSegmentOverlays();
  const {polylines, markers} = useRouteOverlays(rider?.polylines ?? []);
  const source = useMapSource(rider?.position);
  const [fixedCenter, setFixedCenter] = useState<GeoPoint>();
  const isFollowing = fixedCenter === undefined;
  useSwipeLock(!isFollowing);

  if (rider === undefined) {
    return (
      <View style={styles.placeholder}>
        <Icon
          name="map-marker-radius-outline"
          size={32}
          color="textSecondary"
        />
        <Text color="textSecondary" align="center">
          {t('live.waiting')}
        </Text>
      </View>
    );
  }

  const headingDeg = isMapHeadingUp ? rider.headingDeg : undefined;
  const camera: MapCamera = isFollowing
    ? {mode: 'follow', center: rider.position, zoom: INITIAL_ZOOM, headingDeg}
    : {mode: 'pan', center: fixedCenter, zoom: INITIAL_ZOOM};
  const hasControls =
    !isFollowing ||
    (size.width >= MIN_SIZE_FOR_CONTROLS.width &&
      size.height >= MIN_SIZE_FOR_CONTROLS.height);
  return (
    <>
      <ActivityMap
        source={source}
        camera={camera}
        insets={{
          top: isMapHeadingUp ? size.height * HEADING_UP_INSET_FRACTION : 0,
        }}
        polylines={[...polylines, ...segment.polylines]}
        markers={[...markers, ...segment.markers, rider.marker]}
      />
      {hasControls && (
        <MapTileControls
          isFollowing={isFollowing}
          onFollowingToggle={() =>
            setFixedCenter(isFollowing ? rider.position : undefined)
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    flex: 1,
    gap: SPACING.xs,
    justifyContent: 'center',
    padding: SPACING.s,
  },
});
