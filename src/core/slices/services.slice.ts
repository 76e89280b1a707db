import {createSlice} from '@reduxjs/toolkit';
import type {FitnessService} from '../../../contract/services';
import {servicesApi} from '../../services/services.api';
import {clearAccount} from './account.slice';

interface ServicesState {
  /** The server's last answer, so that a share can be queued offline. */
  services: FitnessService[];
  /** Android delivers the launch URL again when it recreates the app; this tells a new callback from an old one. */
  isAuthorizationPending: boolean;
}

const initialState: ServicesState = {
  services: [],
  isAuthorizationPending: false,
};

const {
  completeConnection,
  createAuthorization,
  deleteConnection,
  listServices,
} = servicesApi.endpoints;

export const servicesSlice = createSlice({
  name: 'services',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(clearAccount, () => initialState)
      .addMatcher(listServices.matchFulfilled, (state, {payload}) => {
        state.services = payload.services;
      })
      .addMatcher(createAuthorization.matchFulfilled, state => {
        state.isAuthorizationPending = true;
      })
      .addMatcher(completeConnection.matchPending, state => {
        state.isAuthorizationPending = false;
      })
      .addMatcher(
        completeConnection.matchFulfilled,
        ({services}, {payload}) => {
          const service = services.find(({id}) => id === payload.id);
          if (service) {
            service.isConnected = true;
          } else {
            services.push(payload);
          }
        },
      )
      .addMatcher(deleteConnection.matchFulfilled, ({services}, {meta}) => {
        const service = services.find(({id}) => id === meta.arg.originalArgs);
        if (service) {
          service.isConnected = false;
        }
      }),
  selectors: {
    selectServices: state => state.services,
    selectIsAuthorizationPending: state => state.isAuthorizationPending,
  },
});

export const {selectIsAuthorizationPending, selectServices} =
  servicesSlice.selectors;
