import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {QuantityFigure} from '../../../components/QuantityFigure';
import type {Statistic} from '../../../components/StatisticGrid';
import {Text} from '../../../components/Text';
import {useIsShortWindow} from '../../../hooks/useIsShortWindow';
import {RADII, scaleSize, SPACING} from '../../../theme/sizes';
import {useTheme} from '../../../theme/theme';

const PALETTES = {
  neutral: {background: 'primaryTint', foreground: 'primary'},
  ahead: {background: 'success', foreground: 'onPrimary'},
  behind: {background: 'danger', foreground: 'onPrimary'},
  record: {background: 'highlight', foreground: 'onZone'},
} as const;

interface Props extends Statistic {
  variant: keyof typeof PALETTES;
}

/** The panel's largest figure, on a color that can be read at a glance. */
export function HeadlineFigure({
  label,
  variant,
  ...figureProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const isCompact = useIsShortWindow();
  const {background, foreground} = PALETTES[variant];
  return (
    <View
      style={[
        styles.box,
        isCompact && styles.compact,
        {backgroundColor: colors[background]},
      ]}>
      <Text variant="captionStrong" color={foreground} allowFontScaling={false}>
        {label}
      </Text>
      <QuantityFigure
        {...figureProps}
        size={isCompact ? 26 : scaleSize(40)}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: RADII.tile - SPACING.xs,
    minWidth: scaleSize(116),
    paddingHorizontal: SPACING.s,
    paddingTop: 6,
  },
  compact: {minWidth: 88, paddingTop: 2},
});
