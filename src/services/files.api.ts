import type {FileListResponse} from '../../contract/files';
import {backendApi} from './backendApi';

export const {useListFilesQuery} = backendApi.injectEndpoints({
  endpoints: build => ({
    listFiles: build.query<FileListResponse, void>({
      query: () => ({url: '/activities'}),
    }),
  }),
});
