import {createContext, useContext, useEffect, useEffectEvent} from 'react';

/** The pager provides it to each page. */
export const SwipeLockContext = createContext<(isLocked: boolean) => void>(
  () => {},
);

/** Stops swipes from turning this page. The pager's gesture would cancel the touches of Google's map. */
export function useSwipeLock(isLocked: boolean): void {
  const setLocked = useEffectEvent(useContext(SwipeLockContext));
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    setLocked(true);
    return () => setLocked(false);
  }, [isLocked]);
}
