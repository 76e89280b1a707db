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

const SIZE = {width: 44, height: 64};
const GAP = 2;

interface Props {
  screen: DataScreen;
}

export function LayoutThumbnail({screen}: Props): ReactElement {
  const {colors} = useTheme();
  const rows = arrangeRows(screen, useGridSize(screen));
  return (
    <Svg {...SIZE}>
      {computeTileFrames(rows, SIZE, GAP).map(({left, top, ...size}, index) => (
        <Rect
          key={index}
          x={left}
          y={top}
          {...size}
          rx={3}
          fill={
            getMetric(screen.tiles[index].metricKey).graphic
              ? colors.primary
              : colors.primarySoft
          }
        />
      ))}
    </Svg>
  );
}
