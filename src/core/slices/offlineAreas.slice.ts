import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {OfflineArea} from '../../domain/offlineMaps/offlineArea';

type LoadStatus = 'loading' | 'loaded' | 'failed';

const adapter = createEntityAdapter<OfflineArea>();

/** Mirrors SQLite. Only `OfflineMapController` dispatches its actions. */
export const offlineAreasSlice = createSlice({
  name: 'offlineAreas',
  initialState: adapter.getInitialState<{loadStatus: LoadStatus}>({
    loadStatus: 'loading',
  }),
  reducers: {
    setOfflineArea: adapter.setOne,
    removeOfflineArea: adapter.removeOne,
    setAreaLoadStatus(state, {payload}: PayloadAction<LoadStatus>) {
      state.loadStatus = payload;
    },
  },
  selectors: {
    selectOfflineAreas: adapter.getSelectors().selectAll,
    selectAreaLoadStatus: state => state.loadStatus,
  },
});

export const {setOfflineArea, removeOfflineArea, setAreaLoadStatus} =
  offlineAreasSlice.actions;
export const {selectOfflineAreas, selectAreaLoadStatus} =
  offlineAreasSlice.selectors;
