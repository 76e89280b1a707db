import {screen} from '@testing-library/react-native';
import {mountApp, pressButton} from '../../../__tests__/support/renderApp';
import {createRouteDraft} from '../../../__tests__/support/routeFixtures';
import {followRoute} from '../../../dev/simulators/followRoute';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';

async function launchWithRoute(sport) {
  const phone = await launchPhone({settings: {sport}});
  await followRoute(phone.runtime, createRouteDraft('Corner'));
  return phone;
}

it('offers Pro in place of the route for an indoor ride', async () => {
  await mountApp(await launchWithRoute('indoorRide'));

  await pressButton(/^No route/);

  expect(await screen.findByText('Ride any route indoors')).toBeOnTheScreen();
});

it('shows the selected route after retrying a failed read', async () => {
  const phone = await launchWithRoute('ride');
  phone.device.logger.areErrorsExpected = true;
  phone.device.database.hasReadFailure = true;
  await mountApp(phone);
  await screen.findByText('Your route could not be loaded');
  phone.device.database.hasReadFailure = false;

  await pressButton(/Your route could not be loaded/);

  expect(await screen.findByText('Corner')).toBeOnTheScreen();
});
