import type {RateLimit} from '../http/rateLimit';

export const SERVICE_REQUESTS_PER_ACCOUNT: RateLimit = {
  name: 'serviceRequestsPerAccount',
  maxRequestCount: 100,
  windowS: 600,
};
