import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useRuntime} from './useRuntime';

/** Keeps the sensors' statuses in the store current while the calling screen is visible. */
export function useSensorStatusWatch(): void {
  const {sensors} = useRuntime();
  useFocusEffect(useCallback(() => sensors.watchStatuses(), [sensors]));
}
