import type {TestServer} from '../../dev/server/testServer';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../dev/simulators/simulatedPhone';
import {selectCurrentShare} from '../../src/core/selectors/liveTracking';
import {selectAccount} from '../../src/core/slices/account.slice';
import {waitUntil} from './waitUntil';

/** Launches a subscriber's phone and shares its next activity. */
export async function launchSharingPhone(server: TestServer) {
  const phone = await launchPhone({serverUrl: server.url});
  const {account} = await phone.signIn({tier: 'tier1'});
  await phone.runtime.liveTracking.startSharing();
  await waitForEmptyQueue(phone);
  return {
    account,
    phone,
    share: selectCurrentShare(phone.runtime.store.getState()),
  };
}

export function waitForEmptyQueue({runtime}: SimulatedPhone) {
  const accountId = selectAccount(runtime.store.getState()).id;
  return waitUntil(async () =>
    expect(
      await runtime.repositories.outgoingItems.countItems({accountId}),
    ).toBe(0),
  );
}

export async function recordRide(phone: SimulatedPhone, durationS: number) {
  phone.runtime.recorder.startRecording('ride');
  await phone.moveRider(10, durationS);
}

/** Returns the live tracking requests that left the phone. */
export function listLiveRequests({device}: SimulatedPhone) {
  return device.network.requests.filter(({url}) => url.startsWith('/live'));
}

export function listSentPoints(phone: SimulatedPhone) {
  return listLiveRequests(phone)
    .filter(({url}) => url.endsWith('/points'))
    .flatMap(({data}) => JSON.parse(data).points);
}
