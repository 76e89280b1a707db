import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ZONE_COLORS} from '../../theme/colors';

/** Includes the margin below the bar. */
export const ZONE_BAR_HEIGHT = 14;

interface Props {
  width: number;
  zoneCount: number;
  /** Absent without a current value. */
  zoneIndex?: number;
}

/** One segment per zone. The current one is higher, so that color is not the only signal. */
export const ZoneBar = memo(
  ({width, zoneCount, zoneIndex}: Props): ReactElement => (
    <View style={[styles.bar, {width}]}>
      {ZONE_COLORS.slice(0, zoneCount).map((backgroundColor, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index === zoneIndex && styles.current,
            {backgroundColor},
          ]}
        />
      ))}
    </View>
  ),
);

const styles = StyleSheet.create({
  bar: {
    alignItems: 'flex-end',
    bottom: 0,
    flexDirection: 'row',
    gap: 2,
    height: ZONE_BAR_HEIGHT,
    paddingBottom: 7,
    position: 'absolute',
  },
  segment: {borderRadius: 2, flex: 1, height: 4, opacity: 0.35},
  current: {height: 7, opacity: 1},
});
