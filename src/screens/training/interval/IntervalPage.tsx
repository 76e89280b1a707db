import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {selectIntervalScreen} from '../../../core/slices/dataScreens.slice';
import {useAppSelector} from '../../../hooks/useStore';
import {TILE_GAP} from '../../../theme/sizes';
import {TileGrid} from '../../tiles/TileGrid';
import {CountdownPanel} from './CountdownPanel';
import {IntervalHeader} from './IntervalHeader';
import {ProgressPanel} from './ProgressPanel';
import {TargetPanel} from './TargetPanel';

const TILES_PER_ROW = 3;
/** The countdown and the target together are as high as this many rows of tiles. */
const PANEL_ROW_COUNT = 3.5;
const MAX_TILE_ROW_COUNT = 4;

/** The recording page of a workout: fixed panels around the user's own tiles. */
export function IntervalPage(): ReactElement {
  const {width, height} = useWindowDimensions();
  const screen = useAppSelector(selectIntervalScreen);

  const rowCount = Math.min(
    Math.ceil(screen.tiles.length / TILES_PER_ROW),
    MAX_TILE_ROW_COUNT,
  );
  const panels = (
    <View style={styles.panels}>
      <CountdownPanel />
      <TargetPanel />
    </View>
  );
  const tiles = (
    <View style={{flex: rowCount}}>
      <TileGrid screen={screen} />
    </View>
  );
  if (width > height) {
    return (
      <View style={[styles.column, styles.landscape]}>
        <View style={styles.column}>{panels}</View>
        <View style={styles.column}>
          <IntervalHeader />
          {tiles}
          <ProgressPanel />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <IntervalHeader />
      {panels}
      {tiles}
      <ProgressPanel />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1, gap: TILE_GAP},
  landscape: {flexDirection: 'row'},
  panels: {flex: PANEL_ROW_COUNT, gap: TILE_GAP},
});
