import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';
import {setUpTestServer} from '../../__tests__/support/setUpTestServer';

const SCRIPT_PATH = path.join(__dirname, 'admin.ts');

const server = setUpTestServer();

function setTier(email: string, tier: string) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', SCRIPT_PATH, 'set-tier', email, tier],
    {env: {DATABASE_URL: server.databaseUrl}},
  );
}

it('changes the tier of an account', async () => {
  const {client} = await server.createUser({email: 'coach@example.com'});

  await setTier('Coach@Example.com', 'tier2');

  expect((await client.get('/me')).body.tier).toBe('tier2');
});

it('fails for an unknown address', async () => {
  await expect(setTier('nobody@example.com', 'tier1')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has the address nobody@example.com\n',
  });
});
