import {setUpTestServer} from '../../../__tests__/support/setUpTestServer';
import {waitUntil} from '../../../__tests__/support/waitUntil';
import {
  launchPhone,
  type SimulatedPhone,
} from '../../../dev/simulators/simulatedPhone';
import {selectIsSignedIn} from '../../core/slices/account.slice';

let phone: SimulatedPhone;

const server = setUpTestServer();

function enqueueUpload(prepareFile = async () => {}) {
  return phone.runtime.outgoing
    .openChannel({
      kind: 'testUploads',
      async sendBatch({activityId, payloads, sendRequest}) {
        await prepareFile();
        await sendRequest({
          method: 'PUT',
          url: `/activities/${activityId}/file`,
          data: payloads[0],
        });
      },
    })
    .enqueueItem('ride', '<gpx/>');
}

async function waitForUpload(email: string) {
  const {client} = await server.createUser({email});
  await waitUntil(async () =>
    expect((await client.get('/activities')).body.files).toHaveLength(1),
  );
}

beforeEach(async () => {
  phone = await launchPhone({serverUrl: server.url});
});

it('delivers an item that received a 401 after the next sign-in', async () => {
  const {account, token} = await phone.signIn();
  await server.client.delete('/auth/session').auth(token, {type: 'bearer'});
  await enqueueUpload();
  await waitUntil(() =>
    expect(selectIsSignedIn(phone.runtime.store.getState())).toBe(false),
  );

  await phone.signIn({email: account.email});

  await waitForUpload(account.email);
});

it("uses the owner's session if the account changes during an upload", async () => {
  const {account} = await phone.signIn();

  await enqueueUpload(() => phone.signIn());

  await waitForUpload(account.email);
});

it('drops the items of a deleted account', async () => {
  const {account} = await phone.signIn();
  await enqueueUpload(() => new Promise(() => {}));

  await phone.runtime.account.deleteAccount();

  const {outgoingItems} = phone.runtime.repositories;
  expect(await outgoingItems.countItems({accountId: account.id})).toBe(0);
});
