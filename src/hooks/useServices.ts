import type {FitnessService} from '../../contract/services';
import {selectIsSignedIn} from '../core/slices/account.slice';
import {selectServices} from '../core/slices/services.slice';
import {useListServicesQuery} from '../services/services.api';
import {useAppSelector} from './useStore';

interface ServiceList {
  services: FitnessService[];
  isFetching: boolean;
  isError: boolean;
  refetch(): void;
}

/** Returns the stored fitness services, and refreshes them on mount and after sign-in. */
export function useServices(): ServiceList {
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const services = useAppSelector(selectServices);
  const {isFetching, isError, refetch} = useListServicesQuery(
    {isSignedIn},
    {refetchOnMountOrArgChange: true},
  );
  return {services, isFetching, isError, refetch};
}
