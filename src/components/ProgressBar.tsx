import clamp from 'lodash/clamp';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {RADII} from '../theme/sizes';
import {useTheme} from '../theme/theme';

interface Props {
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'primary',
}: Props): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(100 * clamp(fraction, 0, 1));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.border}]}>
      <View
        style={[
          styles.bar,
          {backgroundColor: colors[color], width: `${percent}%`},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {borderRadius: RADII.pill, height: 6},
});
