import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Icon} from './Icon';
import {Text} from './Text';

const TOAST_ICONS = {
  success: {name: 'check-circle', color: 'success'},
  error: {name: 'alert-circle', color: 'danger'},
  info: {name: 'information', color: 'primary'},
} as const;

type ToastType = keyof typeof TOAST_ICONS;

const TOAST_CONFIG: ToastConfig = {
  success: ({text1}) => <ToastCard type="success" message={text1} />,
  error: ({text1}) => <ToastCard type="error" message={text1} />,
  info: ({text1}) => <ToastCard type="info" message={text1} />,
};

export function showToast(type: ToastType, message: string): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: type === 'error' ? 6000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.s} />;
}

function ToastCard({
  type,
  message,
}: {
  type: ToastType;
  message?: string;
}): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          boxShadow: `0 4px 16px ${colors.shadow}`,
        },
      ]}>
      <Icon {...TOAST_ICONS[type]} />
      <Text variant="control" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.s,
    maxWidth: '92%',
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  message: {flexShrink: 1},
});
