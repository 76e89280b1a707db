import clamp from 'lodash/clamp';
import {Dimensions} from 'react-native';

const BASE_WIDTH = 375;
const {width, height} = Dimensions.get('window');
const SCALE = clamp(Math.min(width, height) / BASE_WIDTH, 0.9, 1.04);

/** Scales a size designed for a 375 pt wide phone. */
export function scaleSize(size: number): number {
  return Math.floor(size * SCALE);
}

export const SPACING = {xs: 4, s: 8, m: 12, l: 16, xl: 20, xxl: 24} as const;

export const RADII = {tile: 16, card: 24, sheet: 28, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const RECORDING_CONTROL_SIZE = 64;
export const TILE_GAP = 4;
