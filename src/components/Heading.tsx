import type {ReactElement, ReactNode} from 'react';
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
  /** An icon button at the end of the title's row. */
  accessory?: ReactNode;
}

export function Heading({accessory, ...textProps}: Props): ReactElement {
  if (accessory === undefined) {
    return <HeadingTexts {...textProps} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <HeadingTexts {...textProps} />
      </View>
      {accessory}
    </View>
  );
}

function HeadingTexts({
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
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    // Cancels the padding around the accessory's icon.
    marginRight: -SPACING.s,
  },
  fill: {flex: 1},
});
