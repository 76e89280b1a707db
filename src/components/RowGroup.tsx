import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Divider} from './Divider';

/** Separates a few rows with dividers. Use a FlatList for an unbounded number. */
export function RowGroup({children}: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the first and last row.
  group: {marginVertical: -SPACING.s},
});
