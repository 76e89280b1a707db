import {screen} from '@testing-library/react-native';
import {fillField, openTab, pressButton, renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({settings: {isOnboarded: false}});
  await fillField('Weight', '72.5');
  await pressButton('Continue');
  await screen.findByText('Before you set off');
  await pressButton('Continue');
});

it('shows an empty route chip on Home after onboarding', async () => {
  expect(
    await screen.findByRole('button', {name: /No route/}),
  ).toBeOnTheScreen();
});

it('shows "No activities yet" in History after onboarding', async () => {
  await openTab('History');

  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});
