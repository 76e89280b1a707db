import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {Size} from '../../domain/geo/projection';
import {
  getTimelineDurationS,
  type TimelineStep,
} from '../../domain/workouts/timeline';
import {applyOpacity} from '../../theme/applyOpacity';
import {ZONE_COLORS} from '../../theme/colors';
import {useTheme} from '../../theme/theme';
import {useLayoutSize} from '../useLayoutSize';
import {CORNER_RADIUS, createZonePaths} from './createZonePaths';

const DONE_OVERLAY_OPACITY = 0.65;

interface Props {
  steps: readonly TimelineStep[];
  height: number;
  /** Draws a cursor, and dims what lies before it. */
  positionS?: number;
}

/** Decorative: the text around it states the workout. */
export function WorkoutGraph({steps, height, positionS}: Props): ReactElement {
  const {colors} = useTheme();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.graph, {height}]}>
      {size && <StepBars steps={steps} size={size} />}
      {positionS !== undefined && (
        <View
          style={[
            styles.done,
            {
              backgroundColor: applyOpacity(
                colors.surface,
                DONE_OVERLAY_OPACITY,
              ),
              borderColor: colors.text,
              width: `${(100 * positionS) / getTimelineDurationS(steps)}%`,
            },
          ]}
        />
      )}
    </View>
  );
}

const StepBars = memo(
  ({steps, size}: Pick<Props, 'steps'> & {size: Size}): ReactElement => (
    <Svg {...size} style={styles.bars}>
      {[...createZonePaths(steps, size)].map(([zoneIndex, path]) => (
        <Path
          key={zoneIndex}
          d={path}
          fill={ZONE_COLORS[zoneIndex]}
          stroke={ZONE_COLORS[zoneIndex]}
          strokeLinejoin="round"
          strokeWidth={2 * CORNER_RADIUS}
        />
      ))}
    </Svg>
  ),
);

const styles = StyleSheet.create({
  graph: {alignSelf: 'stretch', pointerEvents: 'none'},
  bars: {position: 'absolute'},
  done: {borderRightWidth: 2, bottom: 0, position: 'absolute', top: 0},
});
