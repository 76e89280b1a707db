import {useIsFocused} from '@react-navigation/native';
import moment from 'moment';
import useAppState from 'react-native-appstate-hook';
import {useGetDistanceSinceQuery} from '../../core/queries/activities.queries';
import {useRuntime} from '../../hooks/useRuntime';

/** Returns the distance since Monday, absent while it loads. */
export function useWeeklyDistanceM(): number | undefined {
  const {device} = useRuntime();
  // Both hooks render again when Home becomes visible, which may be in a new week.
  useIsFocused();
  useAppState();
  const weekStart = moment(device.clock.getTimeMs()).startOf('isoWeek');
  return useGetDistanceSinceQuery(weekStart.toISOString()).data;
}
