import {screen} from '@testing-library/react-native';
import {
  mountApp,
  moveRider,
  pressButton,
  selectOption,
} from '../../../__tests__/support/renderApp';
import {
  CORNER_POINTS,
  createRouteDraft,
} from '../../../__tests__/support/routeFixtures';
import {launchPhone} from '../../../dev/simulators/simulatedPhone';
import {selectRoutingConsent} from '../../core/slices/routes.slice';

async function renderNavigation() {
  const phone = await launchPhone();
  phone.rider.setTrack(CORNER_POINTS);
  await phone.runtime.routes.addRoute(createRouteDraft());
  await mountApp(phone);
  await pressButton('Start');
  await pressButton('Options');
  await pressButton(/^Route/);
  await selectOption(/^Corner/);
  return phone;
}

it('shows the distance to the next turn of a route chosen during the ride', async () => {
  const phone = await renderNavigation();

  await moveRider(phone, 10, 12);

  expect(screen.getByText('880 m')).toBeOnTheScreen();
});

it('asks for consent before showing the way by road', async () => {
  const phone = await renderNavigation();
  phone.rider.lateralOffsetM = 200;
  await moveRider(phone, 5, 2);

  await pressButton('Show the way by road');
  await pressButton('Allow');

  expect(selectRoutingConsent(phone.runtime.store.getState())).toBe('granted');
});
