import type {ReactElement, ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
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
  /** A control at the end of the row, with a touch target and an accessible name of its own. */
  accessory?: ReactNode;
  /** Replaces `trailing` with a spinner, and ignores presses. */
  isLoading?: boolean;
  onPress?(): void;
}

export function ListRow({accessory, ...rowProps}: ListRowProps): ReactElement {
  if (accessory === undefined) {
    return <RowBody {...rowProps} />;
  }
  return (
    <View style={styles.splitRow}>
      <View style={styles.fill}>
        <RowBody {...rowProps} />
      </View>
      {accessory}
    </View>
  );
}

function RowBody({
  title,
  subtitle,
  leading,
  trailing,
  isLoading,
  onPress,
}: ListRowProps): ReactElement {
  const {colors} = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.fill}>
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
  if (onPress === undefined || isLoading) {
    return (
      <View style={styles.row}>
        {content}
        {isLoading ? <ActivityIndicator color={colors.primary} /> : trailing}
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
  splitRow: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  fill: {flex: 1},
});
