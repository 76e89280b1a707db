import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {QueryFallback} from '../../../components/QueryFallback';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {useListScheduledWorkoutsQuery} from '../../../core/queries/plans.queries';
import {getPeriod} from '../../../domain/calendarDate';
import {getDayStatus} from '../../../domain/plans/planDay';
import {useToday} from '../../../hooks/useToday';
import {PlanProgressCard} from '../plans/PlanProgressCard';
import {DayCard} from './DayCard';

export function PlanCalendar(): ReactElement {
  const {t} = useTranslation('training');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const query = useListScheduledWorkoutsQuery(getPeriod(selectedDate, 'month'));

  const daysByDate = groupBy(query.currentData, day => day.date);
  return (
    <>
      <PlanProgressCard today={today} />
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
      {query.currentData ? (
        <DayCard
          date={selectedDate}
          today={today}
          days={daysByDate[selectedDate] ?? []}
        />
      ) : (
        <QueryFallback
          query={query}
          errorTitle={t('calendar.loadFailed')}
          rowCount={1}
        />
      )}
    </>
  );
}
