import {screen} from '@testing-library/react-native';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {mountApp, moveRider, openTab, pressButton} from '../support/renderApp';
import {CORNER_POINTS, createRouteDraft} from '../support/routeFixtures';

/** `durationS` is the time from the first to the last fix that is 60 m off the route. */
async function renderRideOffRoute(durationS: number) {
  const phone = await launchPhone();
  phone.rider.setTrack(CORNER_POINTS);
  await phone.runtime.routes.addRoute(createRouteDraft());
  await mountApp(phone);
  await openTab('Routes');
  await pressButton(/^Corner/);
  await pressButton('Navigate');
  await moveRider(phone, 8, 5);
  phone.rider.lateralOffsetM = 60;
  await moveRider(phone, 8, durationS + 1);
  return phone;
}

it('speaks a warning after 10 s at 60 m from the route', async () => {
  const phone = await renderRideOffRoute(10);

  expect(phone.device.speech.listTexts()).toContain(
    'Off route. The route is 60 meters to your left.',
  );
});

it('speaks no warning after 9 s', async () => {
  const phone = await renderRideOffRoute(9);

  expect(phone.device.speech.listTexts().join()).not.toMatch('Off route');
});

it('shows the way back', async () => {
  await renderRideOffRoute(10);

  expect(screen.getByText('The route is to your left')).toBeOnTheScreen();
});
