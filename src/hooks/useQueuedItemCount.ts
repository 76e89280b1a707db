import {useCountOutgoingItemsQuery} from '../core/queries/outgoingItems.queries';
import {selectAccount} from '../core/slices/account.slice';
import type {ItemFilter} from '../storage/outgoingItemRepository';
import {useAppSelector} from './useStore';

/** Counts the current account's items in the outgoing queue. */
export function useQueuedItemCount(
  filter: Omit<ItemFilter, 'accountId'> = {},
): number {
  const accountId = useAppSelector(selectAccount)?.id ?? '';
  return useCountOutgoingItemsQuery({...filter, accountId}).currentData ?? 0;
}
