import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  type DataScreen,
  INTERVAL_SCREEN_ID,
} from '../../domain/dataScreens/dataScreen';
import type {Size} from '../../domain/geo/projection';
import {
  RECORDING_CONTROL_SIZE,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme/sizes';

const CONTROLS_HEIGHT = TOUCH_TARGET_SIZE + RECORDING_CONTROL_SIZE + SPACING.m;
const INTERVAL_GRID_HEIGHT = 160;

/** Returns the area that the tiles of `screen` have on this phone during a recording. */
export function useGridSize({id}: DataScreen): Size {
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return {
    width: width - SPACING.m,
    height:
      id === INTERVAL_SCREEN_ID
        ? INTERVAL_GRID_HEIGHT
        : height - top - bottom - CONTROLS_HEIGHT,
  };
}
