import {act, screen} from '@testing-library/react-native';
import {createArchive} from '../../../__tests__/support/archiveFiles';
import {
  openTab,
  pressButton,
  renderApp,
} from '../../../__tests__/support/renderApp';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {startFakeSession} from '../../../dev/simulators/startFakeSession';
import {selectProfile} from '../../core/slices/profile.slice';

let phone;

async function openBackupScreen() {
  await openTab('Settings');
  await pressButton(/Backup and restore/);
}

async function restoreProfile(profile) {
  const archive = await createArchive(await launchPhone({profile}));
  phone.device.documentPicker.selectFile('backup', archive);
  await openBackupScreen();
  await pressButton('Restore from a file');
}

async function getRestoredProfile() {
  await screen.findByText('Restore finished');
  return selectProfile(phone.runtime.store.getState());
}

beforeEach(async () => {
  phone = await renderApp({profile: {weightKg: 75, maxHr: 180}});
});

describe('a backup with another weight', () => {
  beforeEach(() => restoreProfile({weightKg: 61, ftpW: 230}));

  it('shows only the values that differ', async () => {
    expect(await screen.findByText('Weight 61.0 kg')).toBeOnTheScreen();
  });

  it.each([
    ['Use the backup', 61],
    ['Keep this phone', 75],
  ])('has after "%s" a weight of %i kg', async (title, expectedKg) => {
    await pressButton(new RegExp(title));

    expect((await getRestoredProfile()).weightKg).toBe(expectedKg);
  });

  it.each(['Use the backup', 'Keep this phone'])(
    'keeps after "%s" the values that only one profile has',
    async title => {
      await pressButton(new RegExp(title));

      expect(await getRestoredProfile()).toMatchObject({ftpW: 230, maxHr: 180});
    },
  );
});

it('restores a backup with the same weight without a question', async () => {
  await restoreProfile({weightKg: 75, ftpW: 230});

  expect((await getRestoredProfile()).ftpW).toBe(230);
});

it('retries a backup status that could not be read', async () => {
  const {device} = phone;
  await act(() => startFakeSession(phone));
  device.logger.areErrorsExpected = true;
  device.database.hasReadFailure = true;
  await openBackupScreen();
  await screen.findByText('Backup status unknown');

  device.database.hasReadFailure = false;
  await pressButton('Retry');

  expect(
    await screen.findByText('No activities to back up yet'),
  ).toBeOnTheScreen();
});
