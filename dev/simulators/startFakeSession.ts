import type {Tier} from '../../contract/entitlements';
import type {Runtime} from '../../src/controllers/createRuntime';

/** Signs in without a server. The real server would reject the token. */
export function startFakeSession(
  {runtime}: {runtime: Runtime},
  {id = 'rider', tier = 'free'}: {id?: string; tier?: Tier} = {},
): Promise<void> {
  return runtime.account.startSession({
    token: `token-${id}`,
    account: {id, email: `${id}@example.com`, tier, tierExpiresAt: null},
  });
}
