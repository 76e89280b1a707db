import {screen} from '@testing-library/react-native';
import {
  fillField,
  mountApp,
  moveRider,
  openTab,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {
  savePrivacyZone,
  selectPrivacyZones,
} from '../../core/slices/privacyZones.slice';

const ZONE = {
  id: 'office',
  name: 'Office',
  center: {lat: 47, lon: 8},
  radiusM: 400,
  offset: {distanceM: 120, bearingDeg: 45},
};

async function openSavedZone() {
  const phone = await launchPhone();
  phone.runtime.store.dispatch(savePrivacyZone(ZONE));
  await mountApp(phone);
  await openTab('Settings');
  await pressButton('Privacy');
  await pressButton(/Office/);
  return phone;
}

it('centers a new zone on the last fix', async () => {
  const phone = await renderApp();
  await moveRider(phone, 0, 2);
  const {lat, lon} = phone.runtime.location.getLastFix();
  await openTab('Settings');
  await pressButton('Privacy');

  await pressButton('Add a zone');
  await pressButton('Save zone');
  await pressButton('Save');

  expect(selectPrivacyZones(phone.runtime.store.getState())).toMatchObject([
    {name: 'Home', center: {lat, lon}, radiusM: 400},
  ]);
});

it('keeps the offset when the radius changes', async () => {
  const phone = await openSavedZone();

  await selectOption('800 m');
  await pressButton('Save zone');

  expect(selectPrivacyZones(phone.runtime.store.getState())).toEqual([
    {...ZONE, radiusM: 800},
  ]);
});

it('renames a zone', async () => {
  await openSavedZone();

  await pressButton('Rename');
  await fillField('Name', 'Work');
  await pressButton('Save');

  expect(await screen.findByText('Work')).toBeOnTheScreen();
});

it('asks before discarding a changed radius', async () => {
  await openSavedZone();

  await selectOption('800 m');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /^Discard/}),
  ).toBeOnTheScreen();
});

it('deletes a zone after confirmation', async () => {
  await openSavedZone();

  await pressButton('Delete zone');
  await pressButton('Delete');

  expect(
    await screen.findByText('Keep your address private'),
  ).toBeOnTheScreen();
});
