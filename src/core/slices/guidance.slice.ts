import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface GuidanceState {
  /** Whether the current or next indoor ride follows the selected route. */
  isRouteModeRequested: boolean;
  /** Whether reading the route of the current recording failed. */
  hasRouteFailure: boolean;
}

const initialState: GuidanceState = {
  isRouteModeRequested: false,
  hasRouteFailure: false,
};

export const guidanceSlice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    setRouteMode(state, {payload}: PayloadAction<boolean>) {
      state.isRouteModeRequested = payload;
    },
    setRouteFailure(state, {payload}: PayloadAction<boolean>) {
      state.hasRouteFailure = payload;
    },
  },
  selectors: {
    selectHasRouteFailure: state => state.hasRouteFailure,
    selectIsRouteModeRequested: state => state.isRouteModeRequested,
  },
});

export const {setRouteMode, setRouteFailure} = guidanceSlice.actions;
export const {selectHasRouteFailure, selectIsRouteModeRequested} =
  guidanceSlice.selectors;
