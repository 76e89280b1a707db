import {act, screen} from '@testing-library/react-native';
import {
  launchSharingPhone,
  recordRide,
  waitForEmptyQueue,
} from '../../../__tests__/support/liveTrackingSteps';
import {
  mountApp,
  pressButton,
  renderApp,
  toggleSwitch,
} from '../../../__tests__/support/renderApp';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {completeSignIn} from '../../../__tests__/support/signInSteps';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {savePrivacyZone} from '../../core/slices/privacyZones.slice';

const server = setUpTestServer();

async function openScreen(phone) {
  await mountApp(phone);
  await pressButton(/Live tracking/);
}

it('offers the upgrade when a free user switches sharing on', async () => {
  await renderApp();

  await toggleSwitch('Live tracking');

  expect(await screen.findByText('Let them follow along')).toBeOnTheScreen();
});

it('starts sharing after the sign-in that it needs', async () => {
  const {account} = await server.createUser({tier: 'tier1'});
  await renderApp({serverUrl: server.url, tier: 'tier1'});
  await toggleSwitch('Live tracking');

  await completeSignIn(server, account.email);

  expect(await screen.findByText('Your link')).toBeOnTheScreen();
});

it('explains that creating a link needs a connection', async () => {
  const phone = await launchPhone({serverUrl: server.url});
  await phone.signIn({tier: 'tier1'});
  phone.device.connectivity.setOnline(false);
  await openScreen(phone);

  await pressButton('Start sharing');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

it('copies the link', async () => {
  const {phone, share} = await launchSharingPhone(server);
  await openScreen(phone);

  await pressButton('Copy link');

  expect(phone.device.clipboard.text).toBe(share.url);
});

it('passes the link to the share sheet', async () => {
  const {phone, share} = await launchSharingPhone(server);
  await openScreen(phone);

  await pressButton('Share link');

  expect(phone.device.shareSheet.sharedUrls).toEqual([share.url]);
});

it('counts the points that are queued offline', async () => {
  const {phone} = await launchSharingPhone(server);
  phone.device.connectivity.setOnline(false);
  await recordRide(phone, 12);

  await openScreen(phone);

  expect(await screen.findByText(/3 points queued/)).toBeOnTheScreen();
});

it('says that a privacy zone hides the rider', async () => {
  const {phone} = await launchSharingPhone(server);
  await recordRide(phone, 2);
  phone.runtime.store.dispatch(
    savePrivacyZone({
      id: 'home',
      center: phone.runtime.location.getLastFix(),
      radiusM: 400,
      offset: {distanceM: 0, bearingDeg: 0},
    }),
  );
  await phone.moveRider(10, 2);

  await openScreen(phone);

  expect(screen.getByText('On, hidden in a privacy zone')).toBeOnTheScreen();
});

it('shows an offline revocation as pending', async () => {
  const {phone} = await launchSharingPhone(server);
  await openScreen(phone);
  await act(async () => phone.device.connectivity.setOnline(false));

  await pressButton('Revoke');
  await pressButton('Revoke link');

  expect(await screen.findByText(/Revocation pending/)).toBeOnTheScreen();
});

it('lists the link of a saved activity with its expiry', async () => {
  const {phone} = await launchSharingPhone(server);
  await recordRide(phone, 10);
  await phone.saveActivity();
  await waitForEmptyQueue(phone);

  await openScreen(phone);

  expect(screen.getByText('Expires within 24 hours')).toBeOnTheScreen();
});
