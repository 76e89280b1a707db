import type {Tier} from '../../../contract/entitlements';
import {signInTestAccount} from '../../simulators/signInTestAccount';
import type {ControlGroup, PreviewSimulation} from '../previewSimulation';

async function signIn(
  simulation: PreviewSimulation,
  tier: Tier,
): Promise<void> {
  await signInTestAccount(await simulation.loadRuntime(), {tier});
}

async function revokeSession(simulation: PreviewSimulation): Promise<void> {
  const {account, backend} = await simulation.loadRuntime();
  await backend.sendRequest({method: 'DELETE', url: '/auth/session'});
  await account.refreshAccount();
}

/** Each sign-in creates a new account, so that browser tests share no data. */
export const ACCOUNT_CONTROLS: ControlGroup = {
  title: 'Account',
  actions: {
    'Sign in with Free': simulation => signIn(simulation, 'free'),
    'Sign in with Plus': simulation => signIn(simulation, 'tier1'),
    'Sign in with Pro': simulation => signIn(simulation, 'tier2'),
    'Revoke the session': revokeSession,
    'Open the inbox': ({device}) =>
      window.open(`${device.buildConfiguration.serverUrl}/dev/inbox`),
  },
};
