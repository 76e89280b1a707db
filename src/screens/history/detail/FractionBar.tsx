import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

interface Props {
  fraction: number;
  color: string;
  height: number;
}

/** Illustrates a figure beside it, so it has no role for screen readers. */
export function FractionBar({fraction, color, height}: Props): ReactElement {
  const {colors} = useTheme();
  const width = `${100 * fraction}%` as const;
  return (
    <View style={[styles.bar, {backgroundColor: colors.surfaceMuted}]}>
      <View style={[styles.bar, {backgroundColor: color, height, width}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: RADII.pill},
});
