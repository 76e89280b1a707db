import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, scaleSize, SPACING, TOUCH_TARGET_SIZE} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {ActivityMap, type ActivityMapProps} from './ActivityMap';

/** The height below the status bar. */
export const PINNED_MAP_HEIGHT = scaleSize(144);
const HEADER_BUTTON_WIDTH = TOUCH_TARGET_SIZE + SPACING.xs;

/** A low map at the top of the screen, fitted between the header's buttons. */
export function PinnedMap(mapProps: ActivityMapProps): ReactElement {
  const {colors} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          boxShadow: `0 0 0 2px ${colors.border}, 0 4px 16px ${colors.shadow}`,
          height: top + PINNED_MAP_HEIGHT,
        },
      ]}>
      <ActivityMap
        {...mapProps}
        insets={{
          top,
          left: HEADER_BUTTON_WIDTH,
          right: 2 * HEADER_BUTTON_WIDTH,
        }}
        isInteractive={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    left: 0,
    overflow: 'hidden',
    position: 'absolute',
    right: 0,
    top: 0,
  },
});
