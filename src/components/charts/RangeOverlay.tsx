import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {SampleRange} from '../../domain/activity/sampleRange';
import {RADII} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Icon} from '../Icon';
import {getAxisFraction} from './getAxisFraction';

interface Props extends SampleRange {
  itemCount: number;
}

/** Two handles over the chart that shares its parent. What lies outside them is dimmed. */
export function RangeOverlay({
  startIndex,
  endIndex,
  itemCount,
}: Props): ReactElement {
  const {colors} = useTheme();
  const start = getAxisFraction(startIndex, itemCount);
  const end = getAxisFraction(endIndex, itemCount);
  const maskStyle = [styles.mask, {backgroundColor: colors.surface}];
  const handle = (
    <View style={[styles.line, {backgroundColor: colors.primary}]}>
      <View style={[styles.handle, {backgroundColor: colors.primary}]}>
        <Icon name="drag-vertical-variant" size={18} color="onPrimary" />
      </View>
    </View>
  );
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      <View style={[maskStyle, {flexGrow: start}]} />
      {handle}
      <View style={{flexGrow: end - start}} />
      {handle}
      <View style={[maskStyle, {flexGrow: 1 - end}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  mask: {opacity: 0.75},
  line: {alignItems: 'center', justifyContent: 'center', width: 2, zIndex: 1},
  handle: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 40,
    justifyContent: 'center',
    width: 20,
  },
});
