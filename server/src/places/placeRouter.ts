import {Router} from 'express';
import {
  GEO_PATHS,
  type PlaceSearchResponse,
  placeSearchRequestSchema,
} from '../../../contract/geo';
import type {ServerDependencies} from '../dependencies';
import {parseInput} from '../http/parseInput';
import {type RateLimit, limitByIpAddress} from '../http/rateLimit';
import {getRegion} from '../region/regionRepository';
import {searchPlaces} from './searchPlaces';

const SEARCHES_PER_IP_ADDRESS: RateLimit = {
  name: 'placeSearchesPerIpAddress',
  maxRequestCount: 1000,
  windowS: 300,
};

export function createPlaceRouter(dependencies: ServerDependencies): Router {
  const {database} = dependencies;
  const limitRate = limitByIpAddress(dependencies, SEARCHES_PER_IP_ADDRESS);

  return Router().get(
    GEO_PATHS.places,
    limitRate,
    async (request, response) => {
      const search = parseInput(placeSearchRequestSchema, request.query);
      const {center} = await getRegion(database);
      const places = await searchPlaces(database, {...center, ...search});
      response.json({places} satisfies PlaceSearchResponse);
    },
  );
}
