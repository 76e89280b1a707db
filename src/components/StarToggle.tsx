import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../theme/sizes';
import type {Action} from './Button';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const ICON_SIZE = 24;

interface Props extends Action {
  isStarred: boolean;
}

export function StarToggle({label, isStarred, onPress}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <Icon
        name={isStarred ? 'star' : 'star-outline'}
        color={isStarred ? 'highlight' : 'textSecondary'}
        size={ICON_SIZE}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {padding: (TOUCH_TARGET_SIZE - ICON_SIZE) / 2},
});
