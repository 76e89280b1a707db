import {existsSync} from 'node:fs';
import type {RegionResponse} from '../../../contract/geo';
import type {Queryable} from '../database/runTransaction';
import type {ApiError} from '../http/apiError';
import {createGeoError} from './geoError';

export interface Region extends RegionResponse {
  /** The absolute path of the imported files. */
  directory: string;
}

export async function findRegion(
  database: Queryable,
): Promise<Region | undefined> {
  const {rows} = await database.query<{
    directory: string;
    description: RegionResponse;
  }>('SELECT directory, description FROM region');
  return rows[0] && {...rows[0].description, directory: rows[0].directory};
}

/** Each request reads the region, so an import takes effect without a restart. */
export async function getRegion(database: Queryable): Promise<Region> {
  const region = await findRegion(database);
  if (region === undefined) {
    throw createGeoError(
      'mapUnavailable',
      'No region is imported; run `npm run region:import`',
    );
  }
  if (!existsSync(region.directory)) {
    throw createGeoError(
      'mapUnavailable',
      `The files of the region ${region.name} are missing`,
    );
  }
  return region;
}

export function createOutsideRegionError(
  {name, bbox}: Region,
  subject: string,
): ApiError {
  return createGeoError(
    'outsideRegion',
    `${subject} is outside the region ${name}, whose bbox is ${bbox}`,
  );
}
