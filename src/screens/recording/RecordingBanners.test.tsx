import {screen} from '@testing-library/react-native';
import {launchRecording} from '../../../__tests__/support/recordingFixtures';
import {mountApp, pressButton} from '../../../__tests__/support/renderApp';
import {createRouteDraft} from '../../../__tests__/support/routeFixtures';
import {setSelectedRoute} from '../../core/slices/routes.slice';

async function renderUnreadableRoute() {
  const phone = await launchRecording('ride');
  await phone.moveRider(5, 2);
  const {repositories, routes, store} = phone.runtime;
  const routeId = await routes.addRoute(createRouteDraft('Corner'));
  phone.device.logger.areErrorsExpected = true;
  const findRoute = jest.spyOn(repositories.routes, 'findRoute');
  findRoute.mockRejectedValue(new Error('disk I/O error'));
  store.dispatch(setSelectedRoute(routeId));
  await mountApp(phone);
  findRoute.mockRestore();
  return phone;
}

it('reports a route that cannot be read', async () => {
  await renderUnreadableRoute();

  expect(screen.getByText('Route not loaded')).toBeOnTheScreen();
});

it('follows the route after a retry', async () => {
  const {runtime} = await renderUnreadableRoute();

  await pressButton(/Route not loaded/);
  await pressButton('Retry');

  expect(runtime.guidance.getNavigation().route.name).toBe('Corner');
});

it('shows a pause beside an alert', async () => {
  await renderUnreadableRoute();

  await pressButton('Pause');

  expect(screen.getAllByText(/^(Paused|Route not loaded)$/)).toHaveLength(2);
});
