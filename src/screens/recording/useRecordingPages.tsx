import {selectRecordingDataScreens} from '../../core/selectors/dataScreens';
import {useAppSelector} from '../../hooks/useStore';
import {TileGrid} from '../tiles/TileGrid';
import {useIntervalPages} from '../training/interval/useIntervalPages';
import type {Page} from './Pager';

/** Returns what the user swipes through during a recording. */
export function useRecordingPages(): Page[] {
  const screens = useAppSelector(selectRecordingDataScreens);
  const intervalPages = useIntervalPages();
  const dataPages = screens.map(screen => ({
    key: screen.id,
    content: <TileGrid screen={screen} />,
  }));
  return [...intervalPages, ...dataPages];
}
