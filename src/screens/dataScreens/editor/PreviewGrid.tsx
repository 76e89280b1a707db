import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useLayoutSize} from '../../../components/useLayoutSize';
import type {DataScreen} from '../../../domain/dataScreens/dataScreen';
import {
  arrangeRows,
  computeTileFrames,
  findNearestFrameIndex,
} from '../../../domain/dataScreens/tileLayout';
import {getMetricLabel} from '../../../i18n/metricText';
import {TILE_GAP} from '../../../theme/sizes';
import {useGridSize} from '../useGridSize';
import {DraggableTile, type GridPoint} from './DraggableTile';
import {ExampleTile} from './ExampleTile';

interface Props {
  screen: DataScreen;
  selectedIndex?: number;
  onSelect(tileIndex: number): void;
  onMove(fromIndex: number, toIndex: number): void;
}

/** Shows the rows that the recording screen will have, with example values. */
export function PreviewGrid({
  screen,
  selectedIndex,
  onSelect,
  onMove,
}: Props): ReactElement {
  const {t} = useTranslation('dataScreens');
  const gridSize = useGridSize(screen);
  const [size, handleLayout] = useLayoutSize();
  const [dropIndex, setDropIndex] = useState<number>();
  const frames = size
    ? computeTileFrames(arrangeRows(screen, gridSize), size, TILE_GAP)
    : [];

  function handleDrop(tileIndex: number, point: GridPoint): void {
    setDropIndex(undefined);
    onMove(tileIndex, findNearestFrameIndex(frames, point));
  }

  return (
    <>
      <View
        onLayout={handleLayout}
        style={[styles.grid, {height: gridSize.height}]}>
        {frames.map((frame, index) => {
          const {metricKey} = screen.tiles[index];
          return (
            <DraggableTile
              key={index}
              frame={frame}
              label={t('editor.tile', {
                tileNumber: index + 1,
                label: getMetricLabel(metricKey),
              })}
              isHighlighted={index === (dropIndex ?? selectedIndex)}
              onPress={() => onSelect(index)}
              onDrag={point =>
                setDropIndex(findNearestFrameIndex(frames, point))
              }
              onDrop={point => handleDrop(index, point)}>
              <ExampleTile metricKey={metricKey} size={frame} />
            </DraggableTile>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('editor.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexShrink: 1, zIndex: 1},
});
