import {screen} from '@testing-library/react-native';
import type {TestServer} from '../../dev/server/testServer';
import {fillField, pressButton} from './renderApp';

/** Starts on the sign-in screen. */
export async function completeSignIn(server: TestServer, email: string) {
  await fillField('Email', email);
  await pressButton('Send code');
  await screen.findByText('Check your email');
  await fillField('Six-digit code', server.standIns.inbox.findCode(email));
}
