import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface GuidanceState {
  /** Whether the current or next indoor ride follows the selected route. */
  isRouteModeRequested: boolean;
}

const initialState: GuidanceState = {isRouteModeRequested: false};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    setRouteMode(state, {payload}: PayloadAction<boolean>) {
      state.isRouteModeRequested = payload;
    },
  },
  selectors: {
    selectIsRouteModeRequested: state => state.isRouteModeRequested,
  },
});

export const {setRouteMode} = guidanceSlice.actions;
export const {selectIsRouteModeRequested} = guidanceSlice.selectors;
