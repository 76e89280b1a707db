import {act, screen} from '@testing-library/react-native';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {mountApp, openTab, pressButton} from '../support/renderApp';
import {createRouteDraft} from '../support/routeFixtures';

let phone;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  phone = await launchPhone();
  phone.device.buildConfiguration.hasGoogleMapsKey = true;
  phone.device.GoogleMapView = () => {
    throw new Error('Rendering the map failed');
  };
  await mountApp(phone);
});

describe('a screen that throws while rendering', () => {
  beforeEach(async () => {
    await act(() => phone.runtime.routes.addRoute(createRouteDraft('Loop')));
    await openTab('Routes');
    await pressButton(/^Loop/);
    await screen.findByText('This could not be shown');
  });

  it('can be left', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', {name: /^Loop/})).toBeVisible();
  });

  it('renders again on Retry', async () => {
    phone.device.GoogleMapView = () => null;

    await pressButton('Retry');

    expect(await screen.findByText('Navigate')).toBeOnTheScreen();
  });
});
