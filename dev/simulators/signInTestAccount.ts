import type {SignInResponse} from '../../contract/accounts';
import type {Runtime} from '../../src/controllers/createRuntime';
import type {TestLogin} from '../server/devApp';

/** Signs the app in through the dev server's test login, without a code. */
export async function signInTestAccount(
  {account, backend}: Runtime,
  login: TestLogin,
): Promise<SignInResponse> {
  const response = await backend.sendRequest<SignInResponse>({
    method: 'POST',
    url: '/dev/sessions',
    data: login,
  });
  await account.startSession(response);
  return response;
}
