import {useWindowDimensions} from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 600;

/** Whether decoration would push a screen's main action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}
