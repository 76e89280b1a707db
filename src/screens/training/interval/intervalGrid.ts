import type {DataScreen} from '../../../domain/dataScreens/dataScreen';
import {arrangeRows} from '../../../domain/dataScreens/tileLayout';

const MAX_ROW_COUNT = 2;
export const INTERVAL_ROW_HEIGHT = 76;
const MAX_GRID_SIZE = {width: 375, height: MAX_ROW_COUNT * INTERVAL_ROW_HEIGHT};

/** Counts the rows of tiles that the interval page makes room for. */
export function countIntervalRows(screen: DataScreen): number {
  return arrangeRows(screen, MAX_GRID_SIZE).length;
}
