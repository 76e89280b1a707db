import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Segment} from '../../../../contract/segments';
import {ActivityMap} from '../../../components/map/ActivityMap';
import type {MapMarker} from '../../../components/map/mapContent';
import type {GeoPoint} from '../../../domain/geo/point';
import {getSegmentPath} from '../../../domain/segments/segmentPath';
import {useIsShortWindow} from '../../../hooks/useIsShortWindow';
import {useMapSource} from '../../../hooks/useMapSource';
import {RADII, scaleSize} from '../../../theme/sizes';
import {SEGMENT_COLORS} from '../segmentAppearance';

/** More lines than this cannot be told apart on a phone. */
const MAX_LINE_COUNT = 25;

interface Props {
  segments: readonly Segment[];
  position?: GeoPoint;
  onSelect(segmentId: string): void;
}

export function SegmentMap({
  segments,
  position,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const source = useMapSource();
  const height = scaleSize(useIsShortWindow() ? 150 : 200);
  const polylines = useMemo(
    () =>
      segments.slice(0, MAX_LINE_COUNT).map(segment => ({
        id: segment.id,
        points: getSegmentPath(segment).points,
        color: SEGMENT_COLORS[segment.sport],
        onPress: () => onSelect(segment.id),
      })),
    [segments, onSelect],
  );
  const points = useMemo(
    () => polylines.flatMap(line => line.points),
    [polylines],
  );

  const markers = polylines.map((line): MapMarker => ({
    id: line.id,
    kind: 'start',
    point: line.points[0],
  }));
  if (position) {
    markers.push({
      id: 'rider',
      kind: 'rider',
      point: position,
      label: t('live.position'),
    });
  }
  return (
    <View style={[styles.frame, {height}]}>
      <ActivityMap
        source={source}
        camera={{mode: 'fit', points}}
        polylines={polylines}
        markers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADII.tile, overflow: 'hidden'},
});
