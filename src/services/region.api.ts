import {GEO_PATHS, type RegionResponse} from '../../contract/geo';
import {backendApi} from './backendApi';

export const {useGetMapRegionQuery} = backendApi.injectEndpoints({
  endpoints: build => ({
    getMapRegion: build.query<RegionResponse, void>({
      query: () => ({url: GEO_PATHS.region}),
    }),
  }),
});
