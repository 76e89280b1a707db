import type {
  AuthorizationResponse,
  ConnectionRequest,
  FitnessService,
  ServiceListResponse,
} from '../../contract/services';
import {backendApi} from './backendApi';

export const servicesApi = backendApi.injectEndpoints({
  endpoints: build => ({
    listServices: build.query<ServiceListResponse, {isSignedIn: boolean}>({
      query: () => ({url: '/services'}),
    }),
    createAuthorization: build.mutation<AuthorizationResponse, string>({
      query: serviceId => ({
        method: 'POST',
        url: `/services/${serviceId}/authorizations`,
      }),
    }),
    completeConnection: build.mutation<FitnessService, ConnectionRequest>({
      query: data => ({method: 'POST', url: '/services/connections', data}),
    }),
    deleteConnection: build.mutation<unknown, string>({
      query: serviceId => ({
        method: 'DELETE',
        url: `/services/${serviceId}/connection`,
      }),
    }),
  }),
});

export const {
  useCompleteConnectionMutation,
  useCreateAuthorizationMutation,
  useDeleteConnectionMutation,
  useListServicesQuery,
} = servicesApi;
