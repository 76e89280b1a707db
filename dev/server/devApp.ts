import {randomInt} from 'node:crypto';
import express, {type Express} from 'express';
import type {SignInResponse} from '../../contract/accounts';
import type {Tier} from '../../contract/entitlements';
import {AccountRepository} from '../../server/src/accounts/accountRepository';
import {createApp} from '../../server/src/createApp';
import type {ServerDependencies} from '../../server/src/dependencies';
import type {StandIns} from './standIns';

export interface TestLogin {
  /** A new address by default. */
  email?: string;
  /** Replaces the account's subscriptions. A new account is free. */
  tier?: Tier;
}

/** Signs in without a code. */
export async function createTestSession(
  dependencies: ServerDependencies,
  {email = `rider${randomInt(1e8)}@example.com`, tier}: TestLogin = {},
): Promise<SignInResponse> {
  const accounts = new AccountRepository(dependencies);
  const accountId = await accounts.upsertAccount(email);
  if (tier) {
    await dependencies.database.query(
      'DELETE FROM subscriptions WHERE account_id = $1',
      [accountId],
    );
    await accounts.grantTier(accountId, tier);
  }
  return {
    token: await accounts.createSession(accountId),
    account: await accounts.getAccount(accountId),
  };
}

/** The production app, behind the routes for test logins, consent and the inbox. */
export function createDevApp(
  dependencies: ServerDependencies,
  {fitnessService, inbox}: StandIns,
): Express {
  const app = express();
  app.post('/dev/sessions', express.json(), async (request, response) => {
    response.json(await createTestSession(dependencies, request.body));
  });
  app.post('/dev/consents', express.json(), ({body}, response) => {
    const {authorizationServer} = fitnessService;
    const {search} = authorizationServer.submitConsent(body.url, body.decision);
    response.json({callbackQuery: search});
  });
  app.get('/dev/inbox', (_request, response) => {
    const lines = inbox.messages.map(
      ({recipient, subject}) => `${recipient}: ${subject}`,
    );
    response
      .type('text')
      .set('Refresh', '2')
      .send(lines.join('\n') || 'No mail yet.');
  });
  return app.use(createApp(dependencies));
}
