import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADII, scaleSize, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  /** The current value in a word or two. */
  status: string;
  onPress(): void;
}

export function SettingsTile({
  icon,
  title,
  status,
  onPress,
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={title}
        accessibilityHint={status}
        onPress={onPress}
        style={[styles.tile, {backgroundColor: colors.surfaceMuted}]}>
        <Icon name={icon} size={26} color="primary" />
        <Text variant="label" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {status}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {padding: 3, width: '33.33%'},
  tile: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    flexGrow: 1,
    paddingHorizontal: 2,
    paddingVertical: SPACING.m,
  },
  title: {fontSize: scaleSize(13)},
});
