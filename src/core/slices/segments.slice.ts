import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import xor from 'lodash/xor';
import type {Comparison} from '../../domain/segments/effort';

export const LIVE_SCOPES = ['all', 'starred', 'off'] as const;
type LiveScope = (typeof LIVE_SCOPES)[number];

interface SegmentsState {
  starredIds: string[];
  /** The effort that the panel's gap and the projection refer to. */
  comparison: Comparison;
  /** The segments that a recording announces and times. */
  liveScope: LiveScope;
}

const initialState: SegmentsState = {
  starredIds: [],
  comparison: 'best',
  liveScope: 'all',
};

export const segmentsSlice = createSlice({
  name: 'segments',
  initialState,
  reducers: {
    toggleStar(state, {payload: segmentId}: PayloadAction<string>) {
      state.starredIds = xor(state.starredIds, [segmentId]);
    },
    setComparison(state, {payload}: PayloadAction<Comparison>) {
      state.comparison = payload;
    },
    setLiveScope(state, {payload}: PayloadAction<LiveScope>) {
      state.liveScope = payload;
    },
  },
  selectors: {
    selectSegmentPreferences: state => state,
    selectStarredIds: state => state.starredIds,
  },
});

export const {toggleStar, setComparison, setLiveScope} = segmentsSlice.actions;
export const {selectSegmentPreferences, selectStarredIds} =
  segmentsSlice.selectors;
