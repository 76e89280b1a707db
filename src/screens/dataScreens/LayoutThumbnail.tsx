import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {
  arrangeRows,
  computeTileFrames,
} from '../../domain/dataScreens/tileLayout';
import {getMetric} from '../../domain/metrics/catalog';
import {useTheme} from '../../theme/theme';
import {useGridSize} from './useGridSize';

const WIDTH = 40;
const MIN_HEIGHT = 18;
const GAP = 2;

interface Props {
  screen: DataScreen;
}

export function LayoutThumbnail({screen}: Props): ReactElement {
  const {colors} = useTheme();
  const gridSize = useGridSize(screen);
  const rows = arrangeRows(screen, gridSize);
  const size = {
    width: WIDTH,
    height: Math.max(MIN_HEIGHT, (WIDTH * gridSize.height) / gridSize.width),
  };
  return (
    <Svg {...size}>
      {computeTileFrames(rows, size, GAP).map(
        ({left, top, width, height}, index) => (
          <Rect
            key={index}
            x={left}
            y={top}
            width={width}
            height={height}
            rx={3}
            fill={
              getMetric(screen.tiles[index].metricKey).graphic
                ? colors.primary
                : colors.primarySoft
            }
          />
        ),
      )}
    </Svg>
  );
}
