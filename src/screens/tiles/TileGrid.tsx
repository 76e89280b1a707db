import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../components/useLayoutSize';
import {selectActiveRecording} from '../../core/slices/recording.slice';
import {
  resolveTiles,
  type TileArrangement,
} from '../../domain/dataScreens/dataScreen';
import {computeTileFrames} from '../../domain/dataScreens/tileLayout';
import {useAppSelector} from '../../hooks/useStore';
import {TILE_GAP} from '../../theme/sizes';
import {LiveTile} from './LiveTile';

interface Props {
  /** As stored: the grid adapts its tiles to the sport being recorded. */
  screen: TileArrangement;
}

/** Fills its parent with the live tiles of one data screen. */
export function TileGrid({screen}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const sport = useAppSelector(state => selectActiveRecording(state)?.sport);
  const tiles = useMemo(
    () => (sport ? resolveTiles(screen.tiles, sport) : []),
    [screen.tiles, sport],
  );
  const frames = useMemo(
    () =>
      size
        ? computeTileFrames({layout: screen.layout, tiles}, size, TILE_GAP)
        : [],
    [screen.layout, tiles, size],
  );
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {frames.map((frame, index) => (
        <LiveTile
          key={index}
          metricKey={tiles[index].metricKey}
          frame={frame}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
});
