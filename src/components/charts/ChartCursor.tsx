import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Figure} from '../Figure';
import {getAxisFraction} from './getAxisFraction';

interface Props {
  index: number;
  itemCount: number;
  /** Shown beside the line, on the side with more room. */
  text?: string;
}

/** A vertical line over the chart that shares its parent. */
export function ChartCursor({index, itemCount, text}: Props): ReactElement {
  const {colors} = useTheme();
  const fraction = getAxisFraction(index, itemCount);
  const tooltip = text !== undefined && (
    <View style={[styles.tooltip, {backgroundColor: colors.text}]}>
      <Figure text={text} size={14} color="surface" />
    </View>
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      <View style={[styles.side, styles.left, {flexGrow: fraction}]}>
        {fraction > 0.5 && tooltip}
      </View>
      <View style={[styles.line, {backgroundColor: colors.text}]} />
      <View style={[styles.side, styles.right, {flexGrow: 1 - fraction}]}>
        {fraction <= 0.5 && tooltip}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', pointerEvents: 'none'},
  side: {flexBasis: 0, justifyContent: 'flex-end'},
  left: {alignItems: 'flex-end'},
  right: {alignItems: 'flex-start'},
  line: {width: 2},
  tooltip: {
    borderRadius: RADII.pill,
    margin: SPACING.xs,
    paddingHorizontal: SPACING.s,
    paddingVertical: 2,
  },
});
