import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import xor from 'lodash/xor';
import type {LiveField} from '../../../contract/live';
import {
  DEFAULT_LIVE_FIELDS,
  type LiveShare,
} from '../../domain/liveTracking/liveShare';
import {setActiveRecording} from './recording.slice';

interface LiveTrackingState {
  /** The choice for the current share and later ones. */
  fields: LiveField[];
  /** Every link that still works, including those of saved activities. */
  shares: LiveShare[];
  /** The id that the next recording takes, because a share already names it. */
  reservedActivityId?: string;
}

const initialState: LiveTrackingState = {
  fields: DEFAULT_LIVE_FIELDS,
  shares: [],
};

export const liveTrackingSlice = createSlice({
  name: 'liveTracking',
  initialState,
  reducers: {
    toggleLiveField(state, {payload}: PayloadAction<LiveField>) {
      state.fields = xor(state.fields, [payload]);
    },
    reserveActivityId(state, {payload}: PayloadAction<string>) {
      state.reservedActivityId = payload;
    },
    addShare(state, {payload}: PayloadAction<LiveShare>) {
      state.shares.unshift(payload);
    },
    updateShare(
      state,
      {payload}: PayloadAction<Partial<LiveShare> & {token: string}>,
    ) {
      state.shares = state.shares.map(share =>
        share.token === payload.token ? {...share, ...payload} : share,
      );
    },
    removeShare(state, {payload: token}: PayloadAction<string>) {
      state.shares = state.shares.filter(share => share.token !== token);
    },
  },
  extraReducers: builder =>
    builder.addCase(setActiveRecording, state => {
      delete state.reservedActivityId;
    }),
  selectors: {
    selectLiveFields: state => state.fields,
    selectAllShares: state => state.shares,
    selectReservedActivityId: state => state.reservedActivityId,
  },
});

export const {
  toggleLiveField,
  reserveActivityId,
  addShare,
  updateShare,
  removeShare,
} = liveTrackingSlice.actions;
export const {selectLiveFields, selectAllShares, selectReservedActivityId} =
  liveTrackingSlice.selectors;
