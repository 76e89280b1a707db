import {createLocalQuery, localApi} from './localApi';

export const {useGetFreeSpaceBytesQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    getFreeSpaceBytes: build.query<number, void>({
      queryFn: createLocalQuery((_argument, {device}) =>
        device.fileSystem.getFreeSpaceBytes(),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
