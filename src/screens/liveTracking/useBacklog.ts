import {useEffect, useState} from 'react';
import {LIVE_ITEM_KINDS} from '../../controllers/liveTracking/liveHandlers';
import {useQueuedItemCount} from '../../hooks/useQueuedItemCount';

/** Every item is queued while its request runs, which is not worth a warning. */
const DISPLAY_DELAY_MS = 1500;

interface Backlog {
  pointCount: number;
  hasSettings: boolean;
  hasRevocation: boolean;
}

function useDelayedItemCount(kind: string): number {
  const itemCount = useQueuedItemCount({kind});
  const hasItems = itemCount > 0;
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (!hasItems) {
      return undefined;
    }
    const timer = setTimeout(() => setIsDelayed(true), DISPLAY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [hasItems]);
  return isDelayed ? itemCount : 0;
}

/** Reports what live tracking has queued but could not send yet. */
export function useBacklog(): Backlog {
  return {
    pointCount: useDelayedItemCount(LIVE_ITEM_KINDS.point),
    hasSettings: useDelayedItemCount(LIVE_ITEM_KINDS.settings) > 0,
    hasRevocation: useDelayedItemCount(LIVE_ITEM_KINDS.revocation) > 0,
  };
}
