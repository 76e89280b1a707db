import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron if the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (onPress === undefined) {
    return (
      <View style={styles.row}>
        {content}
        {trailing}
      </View>
    );
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing ?? <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.m,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
