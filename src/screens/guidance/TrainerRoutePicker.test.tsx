import {screen} from '@testing-library/react-native';
import {
  mountApp,
  moveRider,
  pressButton,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {createRouteDraft} from '../../../__tests__/support/routeFixtures';
import {launchWithSensors} from '../../../__tests__/support/sensorFixtures';

async function selectRouteMode(tier) {
  const settings = {sport: 'indoorRide'};
  const phone = await launchWithSensors(['trainer'], {tier, settings});
  await phone.runtime.routes.addRoute(createRouteDraft());
  await mountApp(phone);
  await pressButton('Start');
  await moveRider(phone, 8, 3);
  await pressButton(/Free ride/);
  await selectOption('Route');
  return phone;
}

it('sets the trainer to the grade of the chosen route', async () => {
  const phone = await selectRouteMode('tier2');

  await selectOption(/^Corner/);
  await moveRider(phone, 8, 3);

  expect(phone.sensors.devices.trainer.target.gradePct).toBe(1);
});

it('offers Pro to a Plus subscriber', async () => {
  await selectRouteMode('tier1');

  expect(
    await screen.findByText(/^Pro makes your trainer follow/),
  ).toBeOnTheScreen();
});
