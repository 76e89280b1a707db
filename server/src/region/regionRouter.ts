import {Router} from 'express';
import {GEO_PATHS, type RegionResponse} from '../../../contract/geo';
import type {ServerDependencies} from '../dependencies';
import {getRegion} from './regionRepository';

export function createRegionRouter({database}: ServerDependencies): Router {
  return Router().get(GEO_PATHS.region, async (_request, response) => {
    const {directory, ...description} = await getRegion(database);
    response.json(description satisfies RegionResponse);
  });
}
