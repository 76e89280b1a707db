import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ErrorState} from '../../../components/ErrorState';
import {ListSkeleton} from '../../../components/ListSkeleton';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {
  useListPlanProgressQuery,
  useListScheduledWorkoutsQuery,
} from '../../../core/queries/plans.queries';
import {getPeriod} from '../../../domain/calendarDate';
import {getDayStatus} from '../../../domain/plans/planDay';
import {useToday} from '../../../hooks/useToday';
import {PlanProgressCard} from '../plans/PlanProgressCard';
import {DayCard} from './DayCard';

export function PlanCalendar(): ReactElement {
  const {t} = useTranslation('training');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const plansQuery = useListPlanProgressQuery();
  const daysQuery = useListScheduledWorkoutsQuery(
    getPeriod(selectedDate, 'month'),
  );

  function handleRetry(): void {
    plansQuery.refetch();
    daysQuery.refetch();
  }

  if (plansQuery.isError || daysQuery.isError) {
    return (
      <ErrorState title={t('calendar.loadFailed')} onRetry={handleRetry} />
    );
  }
  const daysByDate = groupBy(daysQuery.currentData, day => day.date);
  const skeleton = (
    <Card>
      <ListSkeleton rowCount={1} />
    </Card>
  );
  return (
    <>
      {plansQuery.data ? (
        <PlanProgressCard plans={plansQuery.data} today={today} />
      ) : (
        skeleton
      )}
      <Card>
        <MonthCalendar
          today={today}
          selectedDate={selectedDate}
          statuses={mapValues(daysByDate, days =>
            days.map(day => getDayStatus(day, today)),
          )}
          onSelect={setSelectedDate}
          onMonthChange={setSelectedDate}
        />
      </Card>
      {daysQuery.currentData ? (
        <DayCard
          date={selectedDate}
          today={today}
          days={daysByDate[selectedDate] ?? []}
        />
      ) : (
        skeleton
      )}
    </>
  );
}
