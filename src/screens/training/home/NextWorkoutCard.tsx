import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useListScheduledWorkoutsQuery} from '../../../core/queries/plans.queries';
import {selectStartableSelection} from '../../../core/selectors/workouts';
import {addDays, DAYS_PER_WEEK} from '../../../domain/calendarDate';
import {getPlan} from '../../../domain/plans/planCatalog';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {formatRelativeDate} from '../../../i18n/formatCalendarDate';
import {joinDetails} from '../../../i18n/joinDetails';
import {SelectableWorkoutCard} from './SelectableWorkoutCard';

/** Shows the selected workout, or else the next open one within a week. */
export function NextWorkoutCard(): ReactElement | null {
  const {t} = useTranslation('training');
  const today = useToday();
  const selection = useAppSelector(selectStartableSelection);
  const {data: days} = useListScheduledWorkoutsQuery({
    firstDate: today,
    lastDate: addDays(today, DAYS_PER_WEEK),
  });

  const day = days?.find(({id, done}) =>
    selection ? id === selection.planDayId : !done,
  );
  const shownSelection =
    selection ?? (day && {workout: day.workout, planDayId: day.id});
  if (shownSelection === undefined) {
    return null;
  }
  const caption = joinDetails([
    day ? formatRelativeDate(day.date, today) : t('home.workout'),
    day?.planId &&
      t('plans.planWeek', {
        name: getPlan(day.planId).name,
        weekNumber: day.weekNumber,
      }),
  ]);
  return (
    <SelectableWorkoutCard
      selection={shownSelection}
      caption={caption}
      isSelected={selection !== undefined}
    />
  );
}
