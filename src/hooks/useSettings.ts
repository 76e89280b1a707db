import {selectSettings, updateSettings} from '../core/slices/settings.slice';
import type {Settings} from '../domain/settings';
import {useAppDispatch, useAppSelector} from './useStore';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return [settings, changes => dispatch(updateSettings(changes))];
}
