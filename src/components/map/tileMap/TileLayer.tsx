import range from 'lodash/range';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {formatTileKey, type Tile} from '../../../domain/map/tile';
import {convertToScreen, TILE_SIZE} from '../../../domain/map/viewport';
import {
  listTileImages,
  listVisibleTiles,
  type TileLocator,
} from '../../../domain/map/visibleTiles';
import {useTheme} from '../../../theme/theme';
import {TileImage} from './TileImage';
import type {LayerProps, RenderedLayerProps} from './useViewport';

const GRID_OFFSETS = range(0, TILE_SIZE, TILE_SIZE / 4);
/** Tiles overlap by this many screen points, because antialiased edges would show as seams. */
const TILE_OVERLAP = 0.75;

function Grid(): ReactElement[] {
  const {colors} = useTheme();
  const backgroundColor = colors.border;
  return GRID_OFFSETS.flatMap(offset => [
    <View
      key={`row-${offset}`}
      style={[styles.row, {backgroundColor, top: offset}]}
    />,
    <View
      key={`column-${offset}`}
      style={[styles.column, {backgroundColor, left: offset}]}
    />,
  ]);
}

/** Draws the image at `uri`, or without one the blank grid. */
const TileView = memo(
  ({
    zoom,
    x,
    y,
    uri,
    frame,
    viewport,
  }: LayerProps & Tile & {uri?: string}): ReactElement => {
    const positionStyle = useAnimatedStyle(() => {
      const current = viewport.get();
      const center = convertToScreen(
        {x: (x + 0.5) / 2 ** zoom, y: (y + 0.5) / 2 ** zoom},
        current,
        frame,
      );
      return {
        transform: [
          {translateX: center.x - TILE_SIZE / 2},
          {translateY: center.y - TILE_SIZE / 2},
          {rotate: `${-current.headingDeg}deg`},
          {scale: 2 ** (current.zoom - zoom) + TILE_OVERLAP / TILE_SIZE},
        ],
      };
    });
    return (
      <Animated.View style={[styles.tile, positionStyle]}>
        {uri === undefined ? <Grid /> : <TileImage key={uri} uri={uri} />}
      </Animated.View>
    );
  },
);

interface Props extends RenderedLayerProps {
  locateTile: TileLocator;
}

/** The grid lies under the images, so it shows wherever one is missing or fails to load. */
export const TileLayer = memo(
  ({locateTile, renderedViewport, ...layerProps}: Props): ReactElement => {
    const tiles = listVisibleTiles(renderedViewport, layerProps.frame);
    return (
      <>
        {tiles.map(tile => (
          <TileView key={formatTileKey(tile)} {...layerProps} {...tile} />
        ))}
        {listTileImages(tiles, locateTile).map(({tile, uri}) => (
          <TileView
            key={formatTileKey(tile)}
            {...layerProps}
            {...tile}
            uri={uri}
          />
        ))}
      </>
    );
  },
);

const styles = StyleSheet.create({
  tile: {height: TILE_SIZE, position: 'absolute', width: TILE_SIZE},
  row: {height: 1, position: 'absolute', width: TILE_SIZE},
  column: {height: TILE_SIZE, position: 'absolute', width: 1},
});
