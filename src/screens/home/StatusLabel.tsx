import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {ColorName} from '../../theme/colors';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';

interface Props {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** A short status beside the Start button, where there is no room for larger text. */
export function StatusLabel({icon, color, text}: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text
        variant="caption"
        color={color}
        allowFontScaling={false}
        numberOfLines={2}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: {flexShrink: 1},
});
