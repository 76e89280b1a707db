import {createSlice} from '@reduxjs/toolkit';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {DEFAULT_DATA_SCREENS} from '../../domain/dataScreens/defaultDataScreens';
import {SPORTS} from '../../domain/sport';
import {i18n} from '../../i18n/i18n';

interface DataScreensState {
  screens: DataScreen[];
}

function createInitialState(): DataScreensState {
  return {
    screens: DEFAULT_DATA_SCREENS.map((screen, order) => ({
      ...screen,
      order,
      name: i18n.t(`recording:defaultScreens.${screen.id}`),
      sports: [...SPORTS],
    })),
  };
}

export const dataScreensSlice = createSlice({
  name: 'dataScreens',
  initialState: createInitialState,
  reducers: {},
  selectors: {
    selectDataScreens: state => state.screens,
  },
});

export const {selectDataScreens} = dataScreensSlice.selectors;
