import {screen} from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {selectProfile} from '../../core/slices/profile.slice';

async function submitProfile(units, weight) {
  const phone = await renderApp({settings: {isOnboarded: false}});
  await selectOption(units);
  await fillField('Weight', weight);
  await pressButton('Continue');
  return phone;
}

it.each([
  ['Metric', '72,5', 72.5],
  ['Imperial', '160', 72.57],
])('stores the %s weight "%s" as %d kg', async (units, weight, expected) => {
  const {runtime} = await submitProfile(units, weight);

  expect(selectProfile(runtime.store.getState()).weightKg).toBeCloseTo(
    expected,
    2,
  );
});

it('names the valid range in the chosen units', async () => {
  await submitProfile('Imperial', '30');

  expect(
    screen.getByText('Enter a value from 44.1 to 551.2 lb.'),
  ).toBeOnTheScreen();
});

it('returns from the permissions to the typed weight', async () => {
  await submitProfile('Metric', '70');

  await pressButton('Back');

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('70');
});

it('requests the permissions in order', async () => {
  const {device} = await submitProfile('Metric', '70');

  await pressButton('Continue');

  expect(device.permissions.requestedNames).toEqual([
    'location',
    'bluetooth',
    'notifications',
  ]);
});

it('explains that an approximate location is not enough', async () => {
  const {device} = await submitProfile('Metric', '70');
  device.permissions.statuses.location = 'approximate';

  await pressButton('Continue');

  expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
});
