import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/sizes';
import type {ButtonVariant} from './Button';
import {IconButton} from './IconButton';

interface Props extends PropsWithChildren {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  range: {min: number; max: number};
  step: number;
  variant?: ButtonVariant;
  onChange(value: number): void;
}

/** Minus and plus buttons around `children`, which show the value. */
export function Stepper({
  label,
  value,
  range,
  step,
  variant = 'tinted',
  onChange,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('decrease', {label})}
        variant={variant}
        isDisabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      {children}
      <IconButton
        icon="plus"
        label={t('increase', {label})}
        variant={variant}
        isDisabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    justifyContent: 'space-around',
  },
});
