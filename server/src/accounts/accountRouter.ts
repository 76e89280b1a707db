import {Router} from 'express';
import {
  codeRequestSchema,
  codeVerificationSchema,
  type SignInResponse,
} from '../../../contract/accounts';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {parseInput} from '../http/parseInput';
import {
  enforceRateLimit,
  limitByIpAddress,
  type RateLimit,
} from '../http/rateLimit';
import {AccountRepository} from './accountRepository';
import {getAccount, getBearerToken, requireAccount} from './authentication';
import {sendCodeMail} from './sendCodeMail';
import {issueCode, redeemCode} from './signInCodes';

const CODES_PER_EMAIL: RateLimit = {
  name: 'codesPerEmail',
  maxRequestCount: 5,
  windowS: 3600,
};
/** Mobile carriers put many users behind one IP address. */
const SIGN_IN_REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'signInRequestsPerIpAddress',
  maxRequestCount: 200,
  windowS: 3600,
};

export function createAccountRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const accounts = new AccountRepository(dependencies);
  const authenticate = requireAccount(dependencies);
  const limitRate = limitByIpAddress(
    dependencies,
    SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  );

  router.post('/auth/request', limitRate, async (request, response) => {
    const {email} = parseInput(codeRequestSchema, request.body);
    await enforceRateLimit(dependencies, CODES_PER_EMAIL, email);
    const code = await issueCode(dependencies, email);
    await sendCodeMail(dependencies, {email, code});
    response.status(204).end();
  });

  router.post('/auth/verify', limitRate, async (request, response) => {
    const verification = parseInput(codeVerificationSchema, request.body);
    if (!(await redeemCode(dependencies, verification))) {
      throw new ApiError(400, 'invalidCode', 'code is wrong, used or expired');
    }
    const accountId = await accounts.upsertAccount(verification.email);
    response.set('Cache-Control', 'no-store').json({
      token: await accounts.createSession(accountId),
      account: await accounts.getAccount(accountId),
    } satisfies SignInResponse);
  });

  router.delete('/auth/session', authenticate, async (request, response) => {
    await accounts.deleteSession(getBearerToken(request));
    response.status(204).end();
  });

  router.get('/me', authenticate, async (request, response) => {
    await accounts.extendSession(getBearerToken(request));
    response.json(getAccount(response));
  });

  router.delete('/me', authenticate, async (_request, response) => {
    await accounts.deleteAccount(getAccount(response).id);
    response.status(204).end();
  });

  return router;
}
