import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Text} from './Text';

interface Props extends ViewProps {
  title?: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
}

export function Card({
  title,
  accessory,
  style,
  children,
  ...viewProps
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[styles.card, {backgroundColor: colors.surface}, style]}
      {...viewProps}>
      {title !== undefined && (
        <View style={styles.header}>
          <Text variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.card, gap: SPACING.m, padding: SPACING.l},
  header: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
  title: {flex: 1},
});
