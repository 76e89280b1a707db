import {GEO_ERROR_STATUSES, type GeoErrorCode} from '../../../contract/geo';
import {ApiError} from '../http/apiError';

export function createGeoError(code: GeoErrorCode, message: string): ApiError {
  return new ApiError(GEO_ERROR_STATUSES[code], code, message);
}
