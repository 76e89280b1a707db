import type {CodeRequest} from '../../contract/accounts';
import {backendApi} from './backendApi';

export const {useRequestCodeMutation} = backendApi.injectEndpoints({
  endpoints: build => ({
    requestCode: build.mutation<unknown, CodeRequest>({
      query: data => ({method: 'POST', url: '/auth/request', data}),
    }),
  }),
});
