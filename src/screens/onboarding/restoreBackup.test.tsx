import {screen} from '@testing-library/react-native';
import {createArchive} from '../../../__tests__/support/archiveFiles';
import {pressButton, renderApp} from '../../../__tests__/support/renderApp';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {selectProfile} from '../../core/slices/profile.slice';

async function restoreOnNewPhone(content) {
  const phone = await renderApp({settings: {isOnboarded: false}});
  phone.device.documentPicker.selectFile('backup', content);
  await pressButton('Restore from a backup file');
  await screen.findByText('Done');
  await pressButton('Done');
  return phone;
}

async function createOldPhoneArchive() {
  return createArchive(await launchPhone({profile: {weightKg: 61}}));
}

it('takes the weight from the backup', async () => {
  const {runtime} = await restoreOnNewPhone(await createOldPhoneArchive());

  expect(selectProfile(runtime.store.getState()).weightKg).toBe(61);
});

it('asks for permissions after a restore', async () => {
  await restoreOnNewPhone(await createOldPhoneArchive());

  expect(screen.getByText('Before you set off')).toBeOnTheScreen();
});

it('stays on the profile step after a failed restore', async () => {
  await restoreOnNewPhone('not a backup');

  expect(screen.getByText('About you')).toBeOnTheScreen();
});
