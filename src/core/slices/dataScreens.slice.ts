import {createSlice} from '@reduxjs/toolkit';
import {
  type DataScreen,
  INTERVAL_SCREEN_ID,
} from '../../domain/dataScreens/dataScreen';
import {
  DEFAULT_DATA_SCREENS,
  DEFAULT_INTERVAL_SCREEN,
} from '../../domain/dataScreens/defaultDataScreens';
import {SPORTS} from '../../domain/sport';
import {i18n} from '../../i18n/i18n';

interface DataScreensState {
  screens: DataScreen[];
  /** The tiles under the fixed panels of a workout's interval screen. */
  intervalScreen: DataScreen;
}

function createInitialState(): DataScreensState {
  return {
    screens: DEFAULT_DATA_SCREENS.map((screen, order) => ({
      ...screen,
      order,
      name: i18n.t(`recording:defaultScreens.${screen.id}`),
      sports: [...SPORTS],
    })),
    intervalScreen: {
      ...DEFAULT_INTERVAL_SCREEN,
      id: INTERVAL_SCREEN_ID,
      order: 0,
      name: '',
      sports: [...SPORTS],
    },
  };
}

export const dataScreensSlice = createSlice({
  name: 'dataScreens',
  initialState: createInitialState,
  reducers: {},
  selectors: {
    selectDataScreens: state => state.screens,
    selectIntervalScreen: state => state.intervalScreen,
  },
});

export const {selectDataScreens, selectIntervalScreen} =
  dataScreensSlice.selectors;
