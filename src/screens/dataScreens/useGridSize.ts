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
import {
  countIntervalRows,
  INTERVAL_ROW_HEIGHT,
} from '../training/interval/intervalGrid';

const CONTROLS_HEIGHT = TOUCH_TARGET_SIZE + RECORDING_CONTROL_SIZE + SPACING.m;

/** Returns the area that the tiles of `screen` have on this phone during a recording. */
export function useGridSize(screen: DataScreen): Size {
  const {width, height} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return {
    width: width - SPACING.m,
    height:
      screen.id === INTERVAL_SCREEN_ID
        ? countIntervalRows(screen) * INTERVAL_ROW_HEIGHT
        : height - top - bottom - CONTROLS_HEIGHT,
  };
}
