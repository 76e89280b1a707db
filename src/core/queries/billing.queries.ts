import type {Product} from '../../device/billing';
import {createLocalQuery, localApi} from './localApi';

export const {useListProductsQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    listProducts: build.query<Product[], void>({
      queryFn: createLocalQuery((_argument, {device}) =>
        device.billing.getProducts(),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});
