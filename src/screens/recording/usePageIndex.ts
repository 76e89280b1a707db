import {useState} from 'react';
import type {Page} from './Pager';

/** Holds the index of the visible page. A new first page, such as a workout's, is shown at once. */
export function usePageIndex(
  pages: Page[],
): [number, (pageIndex: number) => void] {
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [firstPageKey, setFirstPageKey] = useState(pages[0].key);

  if (pages[0].key !== firstPageKey) {
    setFirstPageKey(pages[0].key);
    setSelectedIndex(0);
  }
  return [Math.min(selectedIndex, pages.length - 1), setSelectedIndex];
}
