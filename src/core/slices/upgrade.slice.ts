import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PaidFeature} from '../../../contract/entitlements';

interface UpgradeState {
  /** Stays true while a sign-in interrupts the purchase. */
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
    closeUpgradeSheet: () => initialState,
  },
  selectors: {
    selectUpgradeSheet: state => state,
  },
});

export const {openUpgradeSheet, closeUpgradeSheet} = upgradeSlice.actions;
export const {selectUpgradeSheet} = upgradeSlice.selectors;
