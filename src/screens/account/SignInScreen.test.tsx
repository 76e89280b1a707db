import {setTimeout as sleep} from 'node:timers/promises';
import {act, screen} from '@testing-library/react-native';
import uniqueId from 'lodash/uniqueId';
import {
  fillField,
  holdButton,
  moveRider,
  openTab,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';
import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import type {SimulatedPhone} from '../../../dev/simulators/simulatedPhone';

const server = setUpTestServer();
let phone: SimulatedPhone;
let email: string;

beforeEach(async () => {
  email = `${uniqueId('rider')}@example.com`;
  phone = await renderApp({serverUrl: server.url});
});

async function submitEmail(text = email) {
  await openTab('Settings');
  await pressButton(/^Sign in/);
  await fillField('Email', text);
  await pressButton('Send code');
}

async function requestCode() {
  await submitEmail();
  await screen.findByText('Check your email');
  return server.standIns.inbox.findCode(email);
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

it('signs in as soon as the sixth digit is typed', async () => {
  await fillField('Six-digit code', await requestCode());

  await expectText(`Signed in as ${email}`);
});

it('signs in with the subject of the email on the clipboard', async () => {
  phone.device.clipboard.text = `${await requestCode()} is your Switchback code`;

  await pressButton('Paste');

  await expectText(`Signed in as ${email}`);
});

it('explains an invalid address', async () => {
  await submitEmail('rider');

  await expectText(/^Enter an email address/);
});

it('explains that the phone is offline', async () => {
  await act(async () => phone.device.connectivity.setOnline(false));

  await submitEmail();

  await expectText(/Check your connection/);
});

it('explains a wrong code', async () => {
  const code = await requestCode();

  await fillField('Six-digit code', code === '000000' ? '000001' : '000000');

  await expectText(/^That code is wrong or has expired/);
});

it('counts down to a new code', async () => {
  await requestCode();

  await act(() => phone.advanceTime(12));

  await expectText('New code in 18 s');
});

it('sends a new code after 30 s', async () => {
  await requestCode();
  await act(() => phone.advanceTime(30));

  await pressButton('Send a new code');

  await expectText('A new code is on its way');
});

describe('after a 401', () => {
  function revokeSession() {
    return act(async () => {
      const {token} = await phone.signIn();
      await server.client.delete('/auth/session').auth(token, {type: 'bearer'});
      await phone.runtime.account.refreshAccount();
    });
  }

  async function expectNoPrompt() {
    await act(() => sleep(600));
    expect(screen.queryByText('You were signed out')).toBeNull();
  }

  it('opens sign-in', async () => {
    await revokeSession();

    await expectText('You were signed out');
  });

  it('does not ask again once dismissed', async () => {
    await revokeSession();

    await pressButton('Back');

    await expectNoPrompt();
  });

  it('does not interrupt a recording', async () => {
    await pressButton('Start');

    await revokeSession();

    await expectNoPrompt();
  });

  it('opens sign-in once the activity is saved', async () => {
    await pressButton('Start');
    await moveRider(phone, 8, 5);
    await revokeSession();

    await holdButton('Finish');
    await pressButton('Save activity');

    await expectText('You were signed out');
  });
});
