import {selectRecordingDataScreens} from '../../core/selectors/dataScreens';
import {useAppSelector} from '../../hooks/useStore';
import {TileGrid} from '../tiles/TileGrid';
import type {Page} from './Pager';

/** Returns what the user swipes through during a recording. */
export function useRecordingPages(): Page[] {
  const screens = useAppSelector(selectRecordingDataScreens);
  return screens.map(screen => ({
    key: screen.id,
    content: <TileGrid screen={screen} />,
  }));
}
