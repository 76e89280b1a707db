import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Profile} from '../../domain/profile';

const initialState: Profile = {
  weightKg: 75,
  units: 'metric',
  weeklyGoalM: 100_000,
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    updateProfile: (state, {payload}: PayloadAction<Partial<Profile>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectProfile: state => state,
    selectUnits: state => state.units,
  },
});

export const {updateProfile} = profileSlice.actions;
export const {selectProfile, selectUnits} = profileSlice.selectors;
