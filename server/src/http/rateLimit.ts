import type {RequestHandler} from 'express';
import ipaddr from 'ipaddr.js';
import type {ServerDependencies} from '../dependencies';
import {hashWithSecretKey} from '../secrets';
import {ApiError} from './apiError';

/** One subscriber has a whole IPv6 /64 network. */
const NETWORK_PREFIX_BYTE_COUNT = 8;

export interface RateLimit {
  /** Limits with the same name share their counters. */
  name: string;
  maxRequestCount: number;
  /** The window starts with the first request. */
  windowS: number;
}

/** Counts a request by `subject`, such as an account id, and answers 429 past the limit. */
export async function enforceRateLimit(
  {clock, configuration, database}: ServerDependencies,
  {name, maxRequestCount, windowS}: RateLimit,
  subject: string,
): Promise<void> {
  const timeMs = clock.getTimeMs();
  const {rows} = await database.query<{requestCount: number; expiresAt: Date}>(
    `INSERT INTO rate_limits AS counter VALUES ($1, 1, $3)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN counter.expires_at <= $2 THEN 1 ELSE counter.request_count + 1 END,
       expires_at = CASE WHEN counter.expires_at <= $2 THEN $3 ELSE counter.expires_at END
     RETURNING request_count AS "requestCount", expires_at AS "expiresAt"`,
    [
      hashWithSecretKey(configuration, `${name}:${subject}`),
      new Date(timeMs),
      new Date(timeMs + windowS * 1000),
    ],
  );
  const [{requestCount, expiresAt}] = rows;
  if (requestCount > maxRequestCount) {
    const retryAfterS = Math.ceil((expiresAt.getTime() - timeMs) / 1000);
    throw new ApiError(
      429,
      'rateLimited',
      `The limit ${name} allows ${maxRequestCount} requests in ${windowS} s`,
      {'Retry-After': String(retryAfterS)},
    );
  }
}

export function getNetworkPrefix(address = ''): string {
  return ipaddr.isValid(address)
    ? ipaddr
        .process(address)
        .toByteArray()
        .slice(0, NETWORK_PREFIX_BYTE_COUNT)
        .join('.')
    : 'unknown';
}

export function limitByIpAddress(
  dependencies: ServerDependencies,
  limit: RateLimit,
): RequestHandler {
  return async (request, _response, next) => {
    await enforceRateLimit(dependencies, limit, getNetworkPrefix(request.ip));
    next();
  };
}
