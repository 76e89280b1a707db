import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLayoutSize} from '../../components/useLayoutSize';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {computeTileFrames} from '../../domain/dataScreens/tileLayout';
import {TILE_GAP} from '../../theme/sizes';
import {LiveTile} from './LiveTile';

interface Props {
  screen: Pick<DataScreen, 'layout' | 'tiles'>;
}

/** Fills its parent with the live tiles of one data screen. */
export function TileGrid({screen}: Props): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const frames = useMemo(
    () => (size ? computeTileFrames(screen, size, TILE_GAP) : []),
    [screen, size],
  );
  return (
    <View onLayout={handleLayout} style={styles.grid}>
      {frames.map((frame, index) => (
        <LiveTile
          key={index}
          metricKey={screen.tiles[index].metricKey}
          frame={frame}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1},
});
