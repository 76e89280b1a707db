import {useIsFocused} from '@react-navigation/native';
import useAppState from 'react-native-appstate-hook';
import {type CalendarDate, getLocalDate} from '../domain/calendarDate';
import {useRuntime} from './useRuntime';

export function useToday(): CalendarDate {
  const {clock} = useRuntime().device;
  // Both hooks render again when the screen becomes visible, which may be on another day.
  useIsFocused();
  useAppState();
  return getLocalDate(clock.getTimeMs(), clock.getUtcOffsetMin());
}
