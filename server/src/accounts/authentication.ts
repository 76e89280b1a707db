import type {Request, RequestHandler, Response} from 'express';
import type {Account} from '../../../contract/accounts';
import {
  hasEntitlement,
  type PaidFeature,
  REQUIRED_TIERS,
} from '../../../contract/entitlements';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../http/apiError';
import {enforceRateLimit, type RateLimit} from '../http/rateLimit';
import {AccountRepository} from './accountRepository';

/** Empty if the request has none. */
export function getBearerToken(request: Request): string {
  return request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Answers 401 without a valid session, and 403 if the account's tier lacks `feature`. */
export function requireAccount(
  dependencies: ServerDependencies,
  feature?: PaidFeature,
): RequestHandler {
  const accounts = new AccountRepository(dependencies);
  return async (request, response, next) => {
    const token = getBearerToken(request);
    const account = token && (await accounts.findAccountByToken(token));
    if (!account) {
      throw new ApiError(
        401,
        'unauthorized',
        'The bearer token is missing, unknown or expired',
        {'WWW-Authenticate': 'Bearer'},
      );
    }
    if (feature && !hasEntitlement(account.tier, feature)) {
      throw new ApiError(
        403,
        'tierRequired',
        `${feature} requires ${REQUIRED_TIERS[feature]}, the account has ${account.tier}`,
      );
    }
    response.locals.account = account;
    response.set('Cache-Control', 'no-store');
    next();
  };
}

/** Call only after `requireAccount`. */
export function getAccount(response: Response): Account {
  return response.locals.account;
}

/** Use only after `requireAccount`. */
export function limitByAccount(
  dependencies: ServerDependencies,
  limit: RateLimit,
): RequestHandler {
  return async (_request, response, next) => {
    await enforceRateLimit(dependencies, limit, getAccount(response).id);
    next();
  };
}
