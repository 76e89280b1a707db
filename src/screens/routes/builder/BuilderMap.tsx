import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/IconButton';
import {ActivityMap} from '../../../components/map/ActivityMap';
import {MAP_HEADER_HEIGHT, MapHeader} from '../../../components/map/MapHeader';
import type {MapMarker, MapPolyline} from '../../../components/map/mapContent';
import type {GeoPoint} from '../../../domain/geo/point';
import type {
  WaypointEdit,
  WaypointEditor,
} from '../../../domain/routes/waypointEditor';
import {useMapSource} from '../../../hooks/useMapSource';
import {useSheet} from '../../../hooks/useSheet';
import {RADII} from '../../../theme/sizes';
import {PlaceSearchSheet} from '../../shared/PlaceSearchSheet';
import {useBuilderCamera} from './useBuilderCamera';

interface Props {
  editor: WaypointEditor;
  points: readonly GeoPoint[];
  onEdit(edit: WaypointEdit): void;
}

export function BuilderMap({editor, points, onEdit}: Props): ReactElement {
  const {waypoints, selectedIndex} = editor;
  const {t} = useTranslation('routes');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const source = useMapSource();
  const {camera, userPosition, showPoints, freezeCamera} =
    useBuilderCamera(waypoints);
  const [mapCenter, setMapCenter] = useState<GeoPoint>();
  const {openSheet, sheetProps} = useSheet();
  const polylines = useMemo(
    (): MapPolyline[] => [{id: 'route', points, color: 'primary'}],
    [points],
  );

  function handlePoint({lat, lon}: GeoPoint): void {
    freezeCamera();
    onEdit(
      selectedIndex === undefined
        ? {type: 'add', point: {lat, lon}}
        : {type: 'move', index: selectedIndex, point: {lat, lon}},
    );
  }

  function handlePlace(place: GeoPoint): void {
    handlePoint(place);
    showPoints([...waypoints, place]);
  }

  const markers = waypoints.map((waypoint, index): MapMarker => ({
    id: `waypoint-${index}`,
    kind: 'waypoint',
    number: index + 1,
    point: waypoint,
    color: index === selectedIndex ? 'track' : undefined,
    label: t('builder.point', {pointNumber: index + 1}),
    onPress: () => onEdit({type: 'select', index}),
    onDragEnd: point => onEdit({type: 'move', index, point}),
  }));
  if (userPosition) {
    markers.unshift({id: 'user', kind: 'rider', point: userPosition});
  }
  return (
    <View style={styles.map}>
      <ActivityMap
        source={source}
        camera={camera}
        polylines={polylines}
        markers={markers}
        insets={{top: insets.top + MAP_HEADER_HEIGHT, bottom: RADII.card}}
        onPress={handlePoint}
        onCenterChange={setMapCenter}
      />
      <MapHeader
        onBack={navigation.goBack}
        actions={
          <>
            {editor.previous && (
              <IconButton
                icon="undo"
                label={t('builder.undo')}
                variant="surface"
                onPress={() => onEdit({type: 'undo'})}
              />
            )}
            {userPosition && (
              <IconButton
                icon="crosshairs-gps"
                label={t('builder.locate')}
                variant="surface"
                onPress={() => showPoints([userPosition])}
              />
            )}
            <IconButton
              icon="magnify"
              label={t('search.title')}
              variant="surface"
              onPress={openSheet}
            />
          </>
        }
      />
      <PlaceSearchSheet
        {...sheetProps}
        center={mapCenter}
        onSelect={handlePlace}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The map continues behind the rounded corners of the panel below it.
  map: {flex: 1, marginBottom: -RADII.card},
});
