import {Router} from 'express';
import {GEO_PATHS, type RegionResponse} from '../../../contract/geo';
import type {ServerDependencies} from '../dependencies';
import {limitByIpAddress, type RateLimit} from '../http/rateLimit';
import {getRegion} from './regionRepository';

const REGION_REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'regionRequestsPerIpAddress',
  maxRequestCount: 1000,
  windowS: 300,
};

export function createRegionRouter(dependencies: ServerDependencies): Router {
  return Router().get(
    GEO_PATHS.region,
    limitByIpAddress(dependencies, REGION_REQUESTS_PER_IP_ADDRESS),
    async (_request, response) => {
      const {directory, ...description} = await getRegion(
        dependencies.database,
      );
      response.json(description satisfies RegionResponse);
    },
  );
}
