import {randomInt} from 'node:crypto';
import type {AppDriver} from './appDriver';

export function createEmail() {
  return `rider${randomInt(1e8)}@example.com`;
}

async function listInboxCodes({page}: AppDriver, email: string) {
  const inbox = await page.request.get('/api/dev/inbox');
  const matches = (await inbox.text()).matchAll(
    new RegExp(`${email}: (\\d{6})`, 'g'),
  );
  return [...matches].map(([, code]) => code);
}

/** Submits `email` on the sign-in screen, and reads its new code from the dev inbox. */
export async function requestSignInCode(app: AppDriver, email = createEmail()) {
  const previousCodes = await listInboxCodes(app, email);
  await app.fillField('Email', email);
  await app.pressButton('Send code');
  await app.expectText('Check your email');
  const codes = await listInboxCodes(app, email);
  return {email, code: codes.find(code => !previousCodes.includes(code))};
}

/** Starts on the sign-in screen. */
export async function signIn(app: AppDriver, email?: string) {
  const {code} = await requestSignInCode(app, email);
  await app.page.getByRole('textbox', {name: /code/i}).fill(code);
}

/** Starts on the upgrade sheet, signed out. */
export async function purchasePlus(app: AppDriver, email?: string) {
  await app.pressButton('Continue with Plus');
  await signIn(app, email);
  await app.expectText('Your subscription is active');
}
