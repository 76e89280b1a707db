import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Chip} from './Chip';
import type {SelectionProps} from './selection';

/** For options whose labels are too long for one row of segments. */
export function ChipGroup<Value extends string>({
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
