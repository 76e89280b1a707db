import type {TestServer} from '../../../dev/server/testServer';

/** Raises each counter that a request has started above any limit. */
export async function exhaustRateLimits({dependencies}: TestServer) {
  await dependencies.database.query(
    'UPDATE rate_limits SET request_count = 1e6',
  );
}
