import {useListSharesQuery} from '../../../core/queries/uploads.queries';
import {selectAccount} from '../../../core/slices/account.slice';
import {useAppSelector} from '../../../hooks/useStore';
import type {Share} from '../../../storage/uploadRepository';

export function useShares(activityId: string): Share[] {
  const accountId = useAppSelector(selectAccount)?.id;
  return useListSharesQuery({activityId, accountId}).data ?? [];
}
