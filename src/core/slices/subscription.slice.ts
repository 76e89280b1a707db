import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {includesTier, type Tier} from '../../../contract/entitlements';
import type {Subscription} from '../../domain/subscription';
import {clearAccount, setAccount} from './account.slice';
import {clearActiveRecording, setActiveRecording} from './recording.slice';

interface UnconfirmedPurchase {
  accountId: string;
  productId: string;
}

interface SubscriptionState {
  subscription: Subscription;
  /** The highest tier since the active recording started. */
  recordingTier?: Tier;
  /** Begun in the store, but not yet accepted or refused by the server. */
  unconfirmedPurchase?: UnconfirmedPurchase;
}

const initialState: SubscriptionState = {subscription: {tier: 'free'}};

function getEffectiveTier({
  subscription,
  recordingTier = 'free',
}: SubscriptionState): Tier {
  return includesTier(subscription.tier, recordingTier)
    ? subscription.tier
    : recordingTier;
}

function applySubscription(
  state: SubscriptionState,
  subscription: Subscription,
): void {
  state.subscription = subscription;
  state.recordingTier &&= getEffectiveTier(state);
}

export const subscriptionSlice = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    setSubscription(state, {payload}: PayloadAction<Subscription>) {
      applySubscription(state, payload);
    },
    setUnconfirmedPurchase(
      state,
      {payload}: PayloadAction<UnconfirmedPurchase | undefined>,
    ) {
      state.unconfirmedPurchase = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(setAccount, (state, {payload: {tier, tierExpiresAt}}) =>
        applySubscription(state, {tier, expiresAt: tierExpiresAt ?? undefined}),
      )
      .addCase(clearAccount, state => applySubscription(state, {tier: 'free'}))
      .addCase(setActiveRecording, state => {
        state.recordingTier = getEffectiveTier(state);
      })
      .addCase(clearActiveRecording, state => {
        delete state.recordingTier;
      }),
  selectors: {
    selectSubscription: state => state.subscription,
    /** Never drops during a recording. */
    selectTier: getEffectiveTier,
    selectUnconfirmedPurchase: state => state.unconfirmedPurchase,
  },
});

export const {setSubscription, setUnconfirmedPurchase} =
  subscriptionSlice.actions;
export const {selectSubscription, selectTier, selectUnconfirmedPurchase} =
  subscriptionSlice.selectors;
