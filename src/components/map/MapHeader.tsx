import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {HeaderBar} from '../HeaderBar';
import {Text} from '../Text';

/** The height below the status bar. */
export const MAP_HEADER_HEIGHT = TOUCH_TARGET_SIZE + 2 * SPACING.s;

export interface MapHeaderProps {
  /** Shown while the header is opaque. */
  title?: string;
  onBack(): void;
  /** Buttons of the `surface` variant. */
  actions?: ReactNode;
}

/** Buttons that float over the top of a map. */
export function MapHeader({
  title,
  onBack,
  actions,
  isOpaque,
}: MapHeaderProps & {isOpaque?: boolean}): ReactElement {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <HeaderBar
      backVariant="surface"
      onBack={onBack}
      style={[
        styles.header,
        {paddingTop: insets.top + SPACING.s},
        isOpaque ? {backgroundColor: colors.background} : styles.floating,
      ]}>
      {isFocused && !isDark && <StatusBar barStyle="dark-content" />}
      <View style={styles.title}>
        {isOpaque && (
          <Text variant="cardTitle" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: {
    left: 0,
    paddingBottom: SPACING.s,
    paddingHorizontal: SPACING.m,
    position: 'absolute',
    right: 0,
    top: 0,
  },
  floating: {pointerEvents: 'box-none'},
  title: {flex: 1, paddingLeft: SPACING.xs, pointerEvents: 'none'},
});
