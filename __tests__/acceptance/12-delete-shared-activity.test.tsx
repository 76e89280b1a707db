import {act, screen} from '@testing-library/react-native';
import {submitConsentPage} from '../../dev/simulators/connectTestService';
import {createActivityData} from '../support/activityFixtures';
import {openActivity, openHistory} from '../support/openActivity';
import {pressButton} from '../support/renderApp';
import {setUpTestServer} from '../support/setUpTestServer';
import {waitUntil} from '../support/waitUntil';

const server = setUpTestServer();

async function connectService({device}) {
  await pressButton('Share');
  await pressButton(/Connect Trailbook/);
  await pressButton('Connect Trailbook');
  await waitUntil(() => expect(device.linking.openedUrls).toHaveLength(1));
  await act(() => submitConsentPage(device, 'allow'));
  await screen.findByText('Connected');
  await pressButton('Back');
}

beforeEach(async () => {
  server.standIns.fitnessService.uploads = [];
  const phone = await openHistory(
    [createActivityData([{durationS: 60, speedMs: 8}])],
    {serverUrl: server.url},
  );
  await act(() => phone.signIn());
  await openActivity('Morning ride');
  await connectService(phone);
  await pressButton('Share');
  await pressButton(/Send to Trailbook/);
  await screen.findByText('Sent to Trailbook');

  await pressButton('Activity options');
  await pressButton('Delete');
  await pressButton('Delete activity');
  await screen.findByText('Activity deleted');
});

it('removes a shared activity from History', async () => {
  expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
});

it('keeps the copy on the service', () => {
  expect(server.standIns.fitnessService.uploads).toMatchObject([
    {fields: {name: 'Morning ride'}},
  ]);
});
