import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Settings} from '../../domain/settings';

const initialState: Settings = {
  isOnboarded: false,
  sport: 'ride',
  appearance: 'automatic',
  isAutoPauseEnabled: true,
  isScreenKeptAwake: true,
  isMapHeadingUp: false,
  autoLapInterval: {ride: 5, run: 1},
  isVoiceEnabled: true,
  isLapAnnounced: true,
  splitInterval: {ride: 5, run: 1},
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: (state, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
