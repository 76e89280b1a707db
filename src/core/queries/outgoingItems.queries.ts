import type {ItemFilter} from '../../storage/outgoingItemRepository';
import {createLocalQuery, localApi} from './localApi';

export const outgoingItemsApi = localApi
  .enhanceEndpoints({addTagTypes: ['OutgoingItems']})
  .injectEndpoints({
    endpoints: build => ({
      countOutgoingItems: build.query<number, ItemFilter>({
        queryFn: createLocalQuery((filter, {repositories}) =>
          repositories.outgoingItems.countItems(filter),
        ),
        providesTags: ['OutgoingItems'],
      }),
    }),
  });

export const {useCountOutgoingItemsQuery} = outgoingItemsApi;
