import {act, screen} from '@testing-library/react-native';
import {launchPhone} from '../../dev/simulators/simulatedPhone';
import {mountApp, moveRider, openTab, pressButton} from '../support/renderApp';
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

describe('a tile that throws during a ride', () => {
  beforeEach(async () => {
    await pressButton('Start');
    await moveRider(phone, 8, 10);
    await pressButton('Next data screen');
    await pressButton('Next data screen');
    await screen.findByText('This could not be shown');
  });

  it('leaves Pause working', async () => {
    await pressButton('Pause');

    expect(phone.runtime.recorder.getState().recording.status).toBe('paused');
  });

  it('leaves the other data screens working', async () => {
    await pressButton('Next data screen');

    expect(screen.getByLabelText('Time: 0:10')).toBeOnTheScreen();
  });
});
