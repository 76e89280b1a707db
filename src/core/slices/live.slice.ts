import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MetricContext} from '../../domain/metrics/metricContext';
import {clearActiveRecording} from './recording.slice';

interface LiveState {
  snapshot?: MetricContext;
}

const initialState: LiveState = {};

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    publishSnapshot: (_state, {payload}: PayloadAction<MetricContext>) => ({
      snapshot: payload,
    }),
  },
  extraReducers: builder =>
    builder.addCase(clearActiveRecording, () => initialState),
  selectors: {
    selectSnapshot: state => state.snapshot,
  },
});

export const {publishSnapshot} = liveSlice.actions;
export const {selectSnapshot} = liveSlice.selectors;
