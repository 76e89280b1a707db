import {selectActiveWorkoutName} from '../../../core/selectors/workouts';
import {INTERVAL_SCREEN_ID} from '../../../domain/dataScreens/dataScreen';
import {useAppSelector} from '../../../hooks/useStore';
import type {Page} from '../../recording/Pager';
import {IntervalPage} from './IntervalPage';

/** Returns the interval page if the recording has a workout. */
export function useIntervalPages(): Page[] {
  const hasWorkout = useAppSelector(selectActiveWorkoutName) !== undefined;
  return hasWorkout
    ? [{key: INTERVAL_SCREEN_ID, content: <IntervalPage />}]
    : [];
}
