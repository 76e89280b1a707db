import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import type {MapViewProps} from '../../../device/mapView';
import {createMapFrame} from '../../../domain/map/viewport';
import type {TileLocator} from '../../../domain/map/visibleTiles';
import {applyOpacity} from '../../../theme/applyOpacity';
import {RADII, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';
import {Text} from '../../Text';
import {MarkerView} from './MarkerView';
import {ShapeLayer} from './ShapeLayer';
import {TileLayer} from './TileLayer';
import {useMapGestures} from './useMapGestures';
import {useViewport} from './useViewport';

const ATTRIBUTION_OPACITY = 0.75;

interface Props extends MapViewProps {
  locateTile: TileLocator;
}

/** A raster map that needs neither a Google key nor a connection. */
export function TileMapView(props: Props): ReactElement {
  const {size, lines, circles, markers, locateTile} = props;
  const {top, right, bottom, left} = props.insets;
  const {t} = useTranslation('maps');
  const {colors} = useTheme();
  const frame = useMemo(
    () => createMapFrame(size, {top, right, bottom, left}),
    [size, top, right, bottom, left],
  );
  const control = useViewport(props, frame);
  const gesture = useMapGestures(props, control);
  const {setViewport, animateViewport, ...layerProps} = control;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={size}>
          <View style={styles.layers}>
            <TileLayer {...layerProps} locateTile={locateTile} />
            {/* Mounting anew applies the new paths and their transform in the same frame. */}
            <ShapeLayer
              key={JSON.stringify(control.renderedViewport)}
              {...layerProps}
              lines={lines}
              circles={circles}
            />
          </View>
        </View>
      </GestureDetector>
      {markers.map(marker => (
        <MarkerView
          key={marker.id}
          {...marker}
          frame={frame}
          viewport={control.viewport}
        />
      ))}
      <View
        style={[
          styles.attribution,
          {
            backgroundColor: applyOpacity(colors.surface, ATTRIBUTION_OPACITY),
            bottom,
            right,
          },
        ]}>
        <Text
          color="textSecondary"
          allowFontScaling={false}
          style={styles.attributionText}>
          {t('attribution')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layers: {flex: 1, pointerEvents: 'none'},
  attribution: {
    borderRadius: RADII.pill,
    marginHorizontal: SPACING.m,
    marginVertical: SPACING.xs,
    paddingHorizontal: 6,
    pointerEvents: 'none',
    position: 'absolute',
  },
  attributionText: {fontSize: 10, lineHeight: 15},
});
