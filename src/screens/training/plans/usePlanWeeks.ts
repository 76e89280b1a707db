import {useMemo} from 'react';
import {selectProfile} from '../../../core/slices/profile.slice';
import {
  listPlanWeeks,
  type Plan,
  type PlanWeek,
} from '../../../domain/plans/plan';
import {useAppSelector} from '../../../hooks/useStore';

export function usePlanWeeks(plan: Plan): PlanWeek[] {
  const {thresholdSpeedMs} = useAppSelector(selectProfile);
  return useMemo(
    () => listPlanWeeks(plan, thresholdSpeedMs),
    [plan, thresholdSpeedMs],
  );
}
