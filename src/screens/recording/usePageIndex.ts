import {selectPageKey, setPageKey} from '../../core/slices/recording.slice';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {Page} from './Pager';

/** Returns the index of the visible page, which outlasts minimizing the recording. */
export function usePageIndex(
  pages: Page[],
): [number, (pageIndex: number) => void] {
  const dispatch = useAppDispatch();
  const pageKey = useAppSelector(selectPageKey);
  const pageIndex = pages.findIndex(({key}) => key === pageKey);
  return [
    Math.max(0, pageIndex),
    index => dispatch(setPageKey(pages[index].key)),
  ];
}
