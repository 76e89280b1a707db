import {screen} from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  selectDropdownItem,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {selectBikes} from '../../core/slices/bikes.slice';
import {selectProfile} from '../../core/slices/profile.slice';

async function renderSettings(options?) {
  const phone = await renderApp(options);
  await openTab('Settings');
  return phone;
}

it('shows the weight in the selected units', async () => {
  await renderSettings({profile: {weightKg: 72.5}});

  await selectDropdownItem('Units', 'Imperial');

  expect(screen.getByText('159.8 lb')).toBeOnTheScreen();
});

it('returns to Settings with the saved weight', async () => {
  await renderSettings();
  await pressButton('Profile');

  await fillField('Weight', '68,4');
  await pressButton('Save');

  expect(await screen.findByText('68.4 kg')).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  await renderSettings();
  await pressButton('Profile');
  await fillField('Weight', '68');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('derives power zones from a new FTP', async () => {
  await renderSettings();
  await pressButton('Zones');
  await pressButton('Edit thresholds');

  await fillField('FTP', '200');
  await pressButton('Save');

  expect(await screen.findByText('182–211 W')).toBeOnTheScreen();
});

it('keeps the fraction of a typed W′', async () => {
  const {runtime} = await renderSettings();
  await pressButton('Zones');
  await pressButton('Edit thresholds');

  await fillField('W′', '18,5');
  await pressButton('Save');

  expect(selectProfile(runtime.store.getState()).wPrimeJ).toBe(18_500);
});

it('keeps the fraction of a typed weekly goal', async () => {
  const {runtime} = await renderSettings();
  await pressButton('Profile');

  await fillField('Weekly goal', '42.2');
  await pressButton('Save');

  expect(selectProfile(runtime.store.getState()).weeklyGoalM).toBe(42_200);
});

it('rejects zones that do not ascend', async () => {
  await renderSettings({profile: {maxHr: 200}});
  await pressButton('Zones');
  await pressButton('Edit heart rate zones');

  await fillField('Zone 3 · Tempo', '110');
  await pressButton('Save');

  expect(
    screen.getByText('This must be higher than the zone before it.'),
  ).toBeOnTheScreen();
});

it("gives a new bike its surface's rolling resistance", async () => {
  const {runtime} = await renderSettings();
  await pressButton('Bikes');
  await pressButton('Add a bike');

  await fillField('Name', 'Gravel bike');
  await selectOption('Gravel');
  await pressButton('Save');

  expect(selectBikes(runtime.store.getState())[1]).toMatchObject({
    name: 'Gravel bike',
    crr: 0.01,
  });
});

it('keeps a measured drag area when the position changes', async () => {
  const {runtime} = await renderSettings();
  await pressButton('Bikes');
  await pressButton(/^Road bike/);
  await fillField('Drag area (CdA)', '0,285');

  await selectOption('Drops');
  await pressButton('Save');

  expect(selectBikes(runtime.store.getState())[0].cda).toBe(0.285);
});

it('summarizes the zones of a runner by the max heart rate', async () => {
  await renderSettings({profile: {maxHr: 188}});

  expect(screen.getByText('Max HR 188')).toBeOnTheScreen();
});

it('deletes an edited bike without asking about the edit', async () => {
  await renderSettings();
  await pressButton('Bikes');
  await pressButton('Add a bike');
  await fillField('Name', 'Tandem');
  await pressButton('Save');
  await pressButton(/^Tandem/);
  await fillField('Name', 'Old tandem');

  await pressButton('Delete bike');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', {name: 'Add a bike'}),
  ).toBeOnTheScreen();
});
