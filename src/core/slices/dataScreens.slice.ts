import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  type DataScreen,
  INTERVAL_SCREEN_ID,
} from '../../domain/dataScreens/dataScreen';
import {
  DEFAULT_DATA_SCREENS,
  DEFAULT_INTERVAL_SCREEN,
  type DefaultDataScreen,
} from '../../domain/dataScreens/defaultDataScreens';
import {moveItem} from '../../domain/moveItem';
import {SPORTS} from '../../domain/sport';
import {i18n} from '../../i18n/i18n';

interface DataScreensState {
  /** Sorted by `order`, and never empty. */
  screens: DataScreen[];
  /** The tiles under the fixed panels of a workout's interval screen. */
  intervalScreen: DataScreen;
}

function createDefaultScreen(
  screen: DefaultDataScreen,
  order: number,
): DataScreen {
  return {
    ...screen,
    order,
    name: i18n.t(`dataScreens:defaultNames.${screen.id}`),
    sports: [...SPORTS],
  };
}

function createInitialState(): DataScreensState {
  return {
    screens: DEFAULT_DATA_SCREENS.map(createDefaultScreen),
    intervalScreen: createDefaultScreen(DEFAULT_INTERVAL_SCREEN, 0),
  };
}

function assignOrder(screens: DataScreen[]): DataScreen[] {
  return screens.map((screen, order) => ({...screen, order}));
}

export const dataScreensSlice = createSlice({
  name: 'dataScreens',
  initialState: createInitialState,
  reducers: {
    /** Replaces the screen with the same `id`, or inserts a new one at its `order`. */
    saveDataScreen(state, {payload: screen}: PayloadAction<DataScreen>) {
      if (screen.id === INTERVAL_SCREEN_ID) {
        state.intervalScreen = screen;
        return;
      }
      const screens = state.screens.filter(({id}) => id !== screen.id);
      screens.splice(screen.order, 0, screen);
      state.screens = assignOrder(screens);
    },
    moveDataScreen(
      state,
      {payload}: PayloadAction<{fromIndex: number; toIndex: number}>,
    ) {
      state.screens = assignOrder(
        moveItem(state.screens, payload.fromIndex, payload.toIndex),
      );
    },
    deleteDataScreen(state, {payload: screenId}: PayloadAction<string>) {
      if (state.screens.length > 1) {
        state.screens = assignOrder(
          state.screens.filter(({id}) => id !== screenId),
        );
      }
    },
  },
  selectors: {
    selectDataScreens: state => state.screens,
    selectIntervalScreen: state => state.intervalScreen,
    selectDataScreen: (state, screenId?: string) =>
      screenId === INTERVAL_SCREEN_ID
        ? state.intervalScreen
        : state.screens.find(({id}) => id === screenId),
  },
});

export const {saveDataScreen, moveDataScreen, deleteDataScreen} =
  dataScreensSlice.actions;
export const {selectDataScreens, selectIntervalScreen, selectDataScreen} =
  dataScreensSlice.selectors;
