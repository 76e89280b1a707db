import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaidFeature, PaidTier} from '../../../contract/entitlements';

interface UpgradeState {
  isOpen: boolean;
  /** The locked feature that the user tried to use. */
  feature?: PaidFeature;
  /** Kept here so that the choice survives a sign-in. */
  chosenTier?: PaidTier;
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
    chooseTier(state, {payload}: PayloadAction<PaidTier>) {
      state.chosenTier = payload;
    },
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

export const {
  openUpgradeSheet,
  chooseTier,
  reopenUpgradeSheet,
  closeUpgradeSheet,
} = upgradeSlice.actions;
export const {selectUpgradeSheet} = upgradeSlice.selectors;
