import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** Whether a track may be sent to the backend for cues, and a position for the way back. */
type RoutingConsent = 'undecided' | 'granted' | 'denied';

interface RoutesState {
  /** The route that the current or next recording follows. */
  selectedRouteId?: string;
  routingConsent: RoutingConsent;
}

const initialState: RoutesState = {routingConsent: 'undecided'};

export const routesSlice = createSlice({
  name: 'routes',
  initialState,
  reducers: {
    setSelectedRoute(state, {payload}: PayloadAction<string>) {
      state.selectedRouteId = payload;
    },
    clearSelectedRoute(state) {
      delete state.selectedRouteId;
    },
    setRoutingConsent(state, {payload}: PayloadAction<RoutingConsent>) {
      state.routingConsent = payload;
    },
  },
  selectors: {
    selectSelectedRouteId: state => state.selectedRouteId,
    selectRoutingConsent: state => state.routingConsent,
  },
});

export const {setSelectedRoute, clearSelectedRoute, setRoutingConsent} =
  routesSlice.actions;
export const {selectSelectedRouteId, selectRoutingConsent} =
  routesSlice.selectors;
