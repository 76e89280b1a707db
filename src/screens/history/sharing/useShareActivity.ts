import {useActivityChange} from '../../../hooks/useActivityChange';
import {useRuntime} from '../../../hooks/useRuntime';
import type {ShareTarget} from '../../../storage/uploadRepository';

/** Returns a function that queues a share, and shows a failure to store it. */
export function useShareActivity(
  activityId: string,
): (target: ShareTarget) => void {
  const {shares} = useRuntime();
  const {runChange} = useActivityChange();
  return target => runChange(() => shares.shareActivity(activityId, target));
}
