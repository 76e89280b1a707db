import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {type ReactElement, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../components/Icon';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {RecordingBar} from '../screens/recording/RecordingBar';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import type {TabParams} from './types';

const TABS = {
  HomeTab: {icon: 'home-variant', firstScreen: 'Home'},
  RoutesTab: {icon: 'map-marker-path', firstScreen: 'Routes'},
  TrainingTab: {icon: 'lightning-bolt', firstScreen: 'Training'},
  HistoryTab: {icon: 'history', firstScreen: 'History'},
  SettingsTab: {icon: 'cog', firstScreen: 'Settings'},
} as const;

/** Floats over the first screen of each tab. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const {colors} = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const currentRoute = state.routes[state.index];
  const {firstScreen} = TABS[currentRoute.name as keyof TabParams];
  if (
    (getFocusedRouteNameFromRoute(currentRoute) ?? firstScreen) !== firstScreen
  ) {
    return null;
  }
  return (
    <View
      style={styles.overlay}
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      <RecordingBar />
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            boxShadow: `0 -4px 20px ${colors.shadow}`,
            paddingBottom: Math.max(insets.bottom, SPACING.s),
          },
        ]}>
        {state.routes.map(route => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isSelected={route === currentRoute}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParams;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({name, isSelected, onPress}: TabButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View
        style={[
          styles.highlight,
          {backgroundColor: isSelected ? colors.primaryTint : colors.surface},
        ]}>
        <Icon name={TABS[name].icon} size={24} color={color} />
      </View>
      <Text variant="tab" color={color} allowFontScaling={false}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    bottom: 0,
    left: 0,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: 0,
  },
  bar: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    flexDirection: 'row',
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.s,
  },
  tab: {alignItems: 'center', flex: 1},
  highlight: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});
