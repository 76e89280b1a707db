import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import {Text} from './Text';

interface Props {
  title: string;
  variant?: 'heading' | 'cardTitle';
  /** A sentence below the title. */
  message?: string;
  /** Small print below the title. */
  caption?: string;
  align?: 'center';
}

export function Heading({
  title,
  variant = 'heading',
  message,
  caption,
  align,
}: Props): ReactElement {
  return (
    <View style={align && styles.centered}>
      <Text role="heading" variant={variant} align={align}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align={align}>
          {message}
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="caption" color="textSecondary" align={align}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {gap: SPACING.xs},
});
