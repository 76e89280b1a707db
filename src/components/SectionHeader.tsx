import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Text} from './Text';

interface Props {
  title: string;
  detail?: string;
}

/** A title between cards. Put a card above it: it lacks contrast on the top of the gradient. */
export function SectionHeader({title, detail}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="cardTitle">
        {title}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: SPACING.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.m,
  },
});
