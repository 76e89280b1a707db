import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

export function LabeledField({
  label,
  hint,
  error,
  children,
}: Props): ReactElement {
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {note !== undefined && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          aria-live="polite">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
