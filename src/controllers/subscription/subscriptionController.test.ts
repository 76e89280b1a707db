import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {
  selectTier,
  setSubscription,
} from '../../core/slices/subscription.slice';

it.each([
  ['2026-09-05T09:00:00Z', 'tier1'],
  ['2026-09-05T07:00:00Z', 'free'],
])(
  'treats Plus that expired at %s as %s on 12 September',
  async (expiresAt, expected) => {
    const phone = await launchPhone({
      timeMs: Date.parse('2026-09-12T08:00:00Z'),
    });
    phone.runtime.store.dispatch(setSubscription({tier: 'tier1', expiresAt}));

    await phone.restartApp();

    expect(selectTier(phone.runtime.store.getState())).toBe(expected);
  },
);

it('keeps the tier during a recording', async () => {
  const {store} = (await launchRecording('ride', {tier: 'tier2'})).runtime;

  store.dispatch(setSubscription({tier: 'free'}));

  expect(selectTier(store.getState())).toBe('tier2');
});

it('applies a downgrade once the activity is saved', async () => {
  const phone = await launchRecording('ride', {tier: 'tier2'});
  phone.runtime.store.dispatch(setSubscription({tier: 'free'}));

  await phone.saveActivity();

  expect(selectTier(phone.runtime.store.getState())).toBe('free');
});
