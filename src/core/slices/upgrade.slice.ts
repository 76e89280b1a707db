import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaidFeature} from '../../../contract/entitlements';

interface UpgradeState {
  isOpen: boolean;
  /** The locked feature that the user tried to use. */
  feature?: PaidFeature;
}

const initialState: UpgradeState = {isOpen: false};

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState,
  reducers: {
    openUpgradeSheet: (
      _state,
      {payload: feature}: PayloadAction<PaidFeature | undefined>,
    ) => ({isOpen: true, feature}),
    /** Shows the last offer again, as after a sign-in that interrupted it. */
    reopenUpgradeSheet(state) {
      state.isOpen = true;
    },
    closeUpgradeSheet(state) {
      state.isOpen = false;
    },
  },
  selectors: {
    selectUpgradeSheet: state => state,
  },
});

export const {openUpgradeSheet, reopenUpgradeSheet, closeUpgradeSheet} =
  upgradeSlice.actions;
export const {selectUpgradeSheet} = upgradeSlice.selectors;
