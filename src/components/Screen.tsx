import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type ReactElement, type ReactNode, useContext} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Gradient} from './Gradient';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';

export type ScreenScrollProps = Pick<
  ScrollViewProps,
  | 'contentContainerStyle'
  | 'keyboardShouldPersistTaps'
  | 'showsVerticalScrollIndicator'
>;

interface Props extends ScreenHeaderProps {
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Cards to scroll, or a function that renders its own list with the given props. */
  children: ReactNode | ((scrollProps: ScreenScrollProps) => ReactNode);
}

/** The frame of a screen: gradient, header, safe areas and keyboard avoidance. */
export function Screen({
  header,
  footer,
  children,
  ...headerProps
}: Props): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;

  // The tab bar covers only the first screen of a tab.
  const bottomInset = Math.max(
    insets.bottom,
    headerProps.onBack ? 0 : tabBarHeight,
  );
  const scrollProps: ScreenScrollProps = {
    contentContainerStyle: {
      paddingBottom: SPACING.m + (footer ? 0 : bottomInset),
    },
    keyboardShouldPersistTaps: 'handled',
    showsVerticalScrollIndicator: false,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.background}]}>
      <Gradient />
      <View style={{paddingTop: insets.top}}>
        {header ?? <ScreenHeader {...headerProps} />}
      </View>
      <View style={[styles.body, footer ? styles.bodyAboveFooter : null]}>
        {typeof children === 'function' ? (
          children(scrollProps)
        ) : (
          <ScrollView {...scrollProps}>
            <View style={styles.cards}>{children}</View>
          </ScrollView>
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, SPACING.m)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  // Cards keep their rounded corners while they scroll under the header.
  body: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    flex: 1,
    marginHorizontal: SPACING.m,
    overflow: 'hidden',
  },
  bodyAboveFooter: {borderRadius: RADII.card},
  cards: {gap: SPACING.m},
  footer: {gap: SPACING.s, paddingHorizontal: SPACING.l, paddingTop: SPACING.s},
});
