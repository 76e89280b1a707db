import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '../../components/Icon';
import {Text} from '../../components/Text';
import type {ColorName} from '../../theme/colors';
import {RADII, RECORDING_CONTROL_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';

export interface RoundControlFaceProps {
  icon: IconName;
  iconColor: ColorName;
  label: string;
}

export function RoundControlFace({
  icon,
  iconColor,
  label,
}: RoundControlFaceProps): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <View
      style={[
        styles.face,
        {backgroundColor: isDark ? colors.surfaceMuted : colors.surface},
      ]}>
      <Icon name={icon} size={24} color={iconColor} />
      <Text variant="tab" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: RECORDING_CONTROL_SIZE,
    justifyContent: 'center',
    width: RECORDING_CONTROL_SIZE,
  },
});
