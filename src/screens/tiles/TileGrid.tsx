import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../components/useLayoutSize';
import {selectTileConditions} from '../../core/selectors/dataScreens';
import {
  saveDataScreen,
  selectDataScreen,
} from '../../core/slices/dataScreens.slice';
import type {DataScreen, TileSize} from '../../domain/dataScreens/dataScreen';
import {setTileMetric, setTileSize} from '../../domain/dataScreens/editTiles';
import {
  getSportIndependentKey,
  resolveTiles,
} from '../../domain/dataScreens/resolveTiles';
import {
  arrangeRows,
  computeTileFrames,
} from '../../domain/dataScreens/tileLayout';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {TILE_GAP} from '../../theme/sizes';
import {LiveTile} from './LiveTile';
import {MetricSheet} from './picker/MetricSheet';

interface Props {
  /** As stored: the grid adapts its tiles to the sport and the sensors. */
  screen: DataScreen;
}

/** Fills its parent with the live tiles of one data screen. A long press changes a tile. */
export function TileGrid({screen}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const conditions = useAppSelector(selectTileConditions);
  const isStored = useAppSelector(
    state => selectDataScreen(state, screen.id) !== undefined,
  );
  const [size, handleLayout] = useLayoutSize();
  const [editedIndex, setEditedIndex] = useState<number>();
  const tiles = useMemo(
    () => resolveTiles(screen.tiles, conditions),
    [screen.tiles, conditions],
  );
  const frames = useMemo(
    () =>
      size &&
      computeTileFrames(
        arrangeRows({layout: screen.layout, tiles}, size),
        size,
        TILE_GAP,
      ),
    [screen.layout, tiles, size],
  );

  function saveMetric(storedIndex: number, metricKey: string): void {
    const storedKey = getSportIndependentKey(metricKey);
    dispatch(saveDataScreen(setTileMetric(screen, storedIndex, storedKey)));
  }

  function saveSize(storedIndex: number, tileSize: TileSize): void {
    dispatch(saveDataScreen(setTileSize(screen, storedIndex, tileSize)));
  }

  const editedTile = tiles.find(tile => tile.storedIndex === editedIndex);
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {frames?.map((frame, index) => (
        <LiveTile
          key={tiles[index].storedIndex}
          tile={tiles[index]}
          frame={frame}
          onEdit={isStored ? setEditedIndex : undefined}
        />
      ))}
      {editedTile && (
        <MetricSheet
          size={editedTile.size}
          selectedKey={editedTile.metricKey}
          sports={[conditions.sport]}
          onSelect={metricKey => saveMetric(editedTile.storedIndex, metricKey)}
          onResize={tileSize => saveSize(editedTile.storedIndex, tileSize)}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
});
