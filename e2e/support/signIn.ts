import {randomInt} from 'node:crypto';
import type {AppDriver} from './appDriver';

/** Submits a new address on the sign-in screen, and reads its code from the dev inbox. */
export async function requestSignInCode(app: AppDriver) {
  const email = `rider${randomInt(1e8)}@example.com`;
  await app.fillField('Email', email);
  await app.pressButton('Send code');
  await app.expectText('Check your email');
  const inbox = await app.page.request.get('/api/dev/inbox');
  const [, code] = (await inbox.text()).match(`${email}: (\\d{6})`);
  return {email, code};
}
