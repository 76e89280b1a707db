import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import type {BackendClient, BackendRequest} from './backendClient';
import {BackendError} from './backendError';

const sendQuery: BaseQueryFn<BackendRequest, unknown, BackendError> = async (
  request,
  {extra, signal},
) => {
  const {backend} = extra as {backend: BackendClient};
  try {
    return {data: await backend.sendRequest({signal, ...request})};
  } catch (error) {
    if (error instanceof BackendError) {
      return {error};
    }
    throw error;
  }
};

/**
 * Caches data from the server. Each *.api.ts file injects its endpoints. The
 * cache is reset whenever the session changes.
 */
export const backendApi = createApi({
  reducerPath: 'backendApi',
  baseQuery: sendQuery,
  endpoints: () => ({}),
});
