import {launchPhone} from '../../../dev/simulators/simulatedPhone';

async function requestDeniedLocation({canPrompt}) {
  const {device, runtime} = await launchPhone();
  device.permissions.statuses.location = 'denied';
  device.permissions.canPrompt = canPrompt;
  await runtime.permissions.requestOrOpenSettings('location');
  return device.permissions;
}

it('opens the settings if the system no longer prompts', async () => {
  const permissions = await requestDeniedLocation({canPrompt: false});

  expect(permissions.openSettingsCount).toBe(1);
});

it('stays in the app after the user refuses a prompt', async () => {
  const permissions = await requestDeniedLocation({canPrompt: true});

  expect(permissions.openSettingsCount).toBe(0);
});
