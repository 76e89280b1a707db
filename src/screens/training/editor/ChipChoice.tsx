import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import type {SelectionProps} from '../../../components/selection';
import {SPACING} from '../../../theme/sizes';

/** For options whose labels are too long for one row of segments. */
export function ChipChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          variant={option.value === value ? 'selected' : 'muted'}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.s,
  },
});
