import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Account} from '../../../contract/accounts';

interface AccountState {
  /** Stays after the session has expired, so that queued data keeps its owner. */
  account?: Pick<Account, 'id' | 'email'>;
  isSessionExpired: boolean;
  /** True from a 401 until the sign-in screen has been shown. */
  isSignInPromptDue: boolean;
}

const initialState: AccountState = {
  isSessionExpired: false,
  isSignInPromptDue: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Also sets the cached tier. */
    setAccount: (_state, {payload: {id, email}}: PayloadAction<Account>) => ({
      ...initialState,
      account: {id, email},
    }),
    clearAccount: () => initialState,
    expireSession(state) {
      state.isSessionExpired = true;
      state.isSignInPromptDue = true;
    },
    acknowledgeSignInPrompt(state) {
      state.isSignInPromptDue = false;
    },
  },
  selectors: {
    selectAccount: state => state.account,
    selectIsSignedIn: state =>
      state.account !== undefined && !state.isSessionExpired,
    selectIsSessionExpired: state => state.isSessionExpired,
    selectIsSignInPromptDue: state => state.isSignInPromptDue,
  },
});

export const {
  setAccount,
  clearAccount,
  expireSession,
  acknowledgeSignInPrompt,
} = accountSlice.actions;
export const {
  selectAccount,
  selectIsSignedIn,
  selectIsSessionExpired,
  selectIsSignInPromptDue,
} = accountSlice.selectors;
