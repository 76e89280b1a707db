import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Dropdown, type DropdownProps} from './Dropdown';
import {ListRow} from './ListRow';

interface Props<Value> extends DropdownProps<Value> {
  subtitle?: string;
}

export function DropdownRow<Value extends string | number>({
  subtitle,
  ...dropdownProps
}: Props<Value>): ReactElement {
  return (
    <ListRow
      title={dropdownProps.label}
      subtitle={subtitle}
      trailing={
        <View style={styles.dropdown}>
          <Dropdown {...dropdownProps} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the row as high as its neighbors.
  dropdown: {marginVertical: -SPACING.xs},
});
