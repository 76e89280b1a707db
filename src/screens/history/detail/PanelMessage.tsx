import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../../components/Text';
import {SPACING} from '../../../theme/sizes';

interface Props {
  message: string;
}

/** Explains why a panel of the analysis is empty. */
export function PanelMessage({message}: Props): ReactElement {
  return (
    <Text color="textSecondary" align="center" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: {padding: SPACING.l},
});
