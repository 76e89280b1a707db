import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';
import {
  type ServerProcess,
  startServerProcess,
} from '../../dev/server/serverProcess';
import {
  createAppStoreSigner,
  createTransaction,
} from '../__tests__/support/appStoreSigner';

// It provides the database, the inbox and sessions for the production process.
const testServer = setUpTestServer();

describe('the production entry point', () => {
  let directory: string;
  let serverProcess: ServerProcess;
  let client: supertest.Agent;
  let signer;

  beforeAll(async () => {
    signer = await createAppStoreSigner();
    directory = await mkdtemp(path.join(tmpdir(), 'switchback-'));
    const certificatePath = path.join(directory, 'root.cer');
    await writeFile(certificatePath, signer.rootCertificate);
    serverProcess = await startServerProcess(testServer, {
      APP_STORE_APP_ID: '1234',
      APP_STORE_ROOT_CERTIFICATE_FILE: certificatePath,
    });
    client = supertest.agent(serverProcess.url);
  });

  afterAll(async () => {
    await serverProcess.stopServer();
    await rm(directory, {recursive: true});
  });

  async function postReceipt(store: string, receipt: string) {
    const {token} = await testServer.createUser();
    return client
      .post('/billing/verify')
      .auth(token, {type: 'bearer'})
      .send({store, receipt});
  }

  it('signs in with a mailed code', async () => {
    const email = 'rider@example.com';
    await client.post('/auth/request').send({email});
    const code = testServer.standIns.inbox.findCode(email);

    const response = await client.post('/auth/verify').send({email, code});

    expect(response.status).toBe(200);
  });

  it.each([
    ['post', '/dev/sessions'],
    ['post', '/dev/consents'],
    ['get', '/dev/inbox'],
  ])('has no route %s %s', async (method, route) => {
    expect((await client[method](route)).status).toBe(404);
  });

  it.each([
    ['the configured store', 'appStore'],
    ['an unconfigured store', 'googlePlay'],
  ])('rejects a dev receipt for %s', async (_name, store) => {
    const {body} = await postReceipt(
      store,
      'dev:com.switchback.app.plus.yearly:1',
    );

    expect(body.error.code).toBe('invalidReceipt');
  });

  it('accepts a transaction under the configured root certificate', async () => {
    const {body} = await postReceipt(
      'appStore',
      signer.signPayload(createTransaction(Date.now())),
    );

    expect(body.tier).toBe('tier1');
  });

  it('exits with code 0 on SIGTERM', async () => {
    serverProcess.child.kill('SIGTERM');

    expect(await once(serverProcess.child, 'exit')).toEqual([0, null]);
  });
});
