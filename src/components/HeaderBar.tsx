import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {SPACING} from '../theme/sizes';
import type {ButtonVariant} from './Button';
import {IconButton} from './IconButton';

interface Props extends PropsWithChildren {
  backVariant: ButtonVariant;
  /** Without it, there is no back button. */
  onBack?(): void;
  style: StyleProp<ViewStyle>;
}

/** The row at the top of a screen: the back button, then `children`. */
export function HeaderBar({
  backVariant,
  onBack,
  style,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={[styles.bar, style]}>
      {onBack && (
        <IconButton
          icon="chevron-left"
          label={t('back')}
          variant={backVariant}
          onPress={onBack}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', gap: SPACING.s},
});
