import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Action, Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/sizes';

interface Props {
  hint: string;
  /** Switches the unit of the fields above. */
  action?: Action;
}

export function HintRow({hint, action}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
      {action && <Button {...action} variant="muted" size="small" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: SPACING.m},
  hint: {flex: 1},
});
