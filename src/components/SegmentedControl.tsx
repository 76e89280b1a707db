import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import type {SelectionProps} from './selection';

/** Below this width, at the user's text size, icons would crowd the labels. */
const MIN_WIDTH_FOR_ICONS = 350;

const PALETTES = {
  card: {
    track: 'surfaceMuted',
    content: 'textSecondary',
    selection: 'primary',
    selectedContent: 'onPrimary',
  },
  header: {
    track: 'gradientControl',
    content: 'onGradient',
    selection: 'onGradient',
    selectedContent: 'brand',
  },
} as const;

interface Props<Value> extends SelectionProps<Value> {
  variant?: keyof typeof PALETTES;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'card',
}: Props<Value>): ReactElement {
  const {colors} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const palette = PALETTES[variant];
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors[palette.track]}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? palette.selectedContent : palette.content;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors[palette.selection]},
            ]}>
            {showsIcons && option.icon && (
              <Icon name={option.icon} size={18} color={color} />
            )}
            <Text
              variant={isSelected ? 'label' : 'control'}
              color={color}
              numberOfLines={1}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: RADII.pill, flexDirection: 'row', padding: SPACING.xs},
  segment: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: 6,
    justifyContent: 'center',
    minHeight: 40,
    minWidth: 48,
    paddingHorizontal: SPACING.xs,
  },
  label: {flexShrink: 1},
});
