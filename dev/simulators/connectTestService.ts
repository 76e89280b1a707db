import {SERVICE_CALLBACK_URL} from '../../contract/services';
import type {Runtime} from '../../src/controllers/createRuntime';
import {servicesApi} from '../../src/services/services.api';
import type {FakeDevice} from '../fakes/fakeDevice';
import type {ConsentDecision} from '../server/fitnessService/authorizationServer';

const {completeConnection, createAuthorization} = servicesApi.endpoints;

async function fetchCallbackQuery(
  {http}: Runtime['device'],
  url: string | undefined,
  decision: ConsentDecision,
): Promise<string> {
  const {data} = await http.post('/dev/consents', {url, decision});
  return data.callbackQuery;
}

/** Answers the consent page that the app opened last, and follows the deep link back. */
export async function submitConsentPage(
  device: FakeDevice,
  decision: ConsentDecision,
): Promise<void> {
  const {incomingUrls, openedUrls} = device.linking;
  const query = await fetchCallbackQuery(device, openedUrls.at(-1), decision);
  incomingUrls.emit(SERVICE_CALLBACK_URL + query);
}

/** Connects the signed-in account to the dev server's fitness service, without the UI. */
export async function connectTestService({
  device,
  store,
}: Runtime): Promise<void> {
  const {url} = await store
    .dispatch(createAuthorization.initiate('trailbook'))
    .unwrap();
  const callbackQuery = await fetchCallbackQuery(device, url, 'allow');
  await store.dispatch(completeConnection.initiate({callbackQuery})).unwrap();
}
