import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../theme/colors';
import {RADII, scaleSize} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Icon, type IconName} from '../Icon';
import {TrackOutline} from './TrackOutline';

const SIZE = scaleSize(54);

interface Props {
  outline?: string;
  /** Shown when there is no outline. */
  icon: IconName;
  color?: ColorName;
}

export function TrackThumbnail({
  outline,
  icon,
  color = 'primary',
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.frame, {backgroundColor: colors.surfaceMuted}]}>
      {outline ? (
        <TrackOutline
          outline={outline}
          color={color}
          width={SIZE}
          height={SIZE}
          strokeWidth={2.2}
        />
      ) : (
        <Icon name={icon} size={26} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADII.tile,
    height: SIZE,
    justifyContent: 'center',
    width: SIZE,
  },
});
