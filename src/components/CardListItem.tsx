import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Divider} from './Divider';

interface Props extends PropsWithChildren {
  index: number;
  itemCount: number;
}

/** One row of a virtualized list whose rows together look like a single card. */
export function CardListItem({
  index,
  itemCount,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
        {backgroundColor: colors.surface},
      ]}>
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {paddingHorizontal: SPACING.l},
  first: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    paddingTop: 6,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    paddingBottom: 6,
  },
});
