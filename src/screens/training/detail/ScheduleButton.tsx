import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/IconButton';
import {showToast} from '../../../components/Toast';
import {useAddPlanDayMutation} from '../../../core/queries/plans.queries';
import type {CalendarDate} from '../../../domain/calendarDate';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSheet} from '../../../hooks/useSheet';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {awaitWrite} from '../awaitWrite';
import {DateSheet} from '../calendar/DateSheet';

export function ScheduleButton({workoutId}: {workoutId: string}): ReactElement {
  const {t} = useTranslation('training');
  const {runIfEntitled} = useEntitlement('workouts');
  const [addPlanDay] = useAddPlanDayMutation();
  const {openSheet, sheetProps} = useSheet();

  async function handleSelect(date: CalendarDate): Promise<void> {
    if (await awaitWrite(addPlanDay({date, workoutId}))) {
      showToast(
        'success',
        t('detail.scheduled', {date: formatCalendarDate(date)}),
      );
    }
  }

  return (
    <>
      <IconButton
        icon="calendar-plus"
        label={t('detail.schedule')}
        variant="header"
        onPress={() => runIfEntitled(openSheet)}
      />
      <DateSheet
        {...sheetProps}
        title={t('detail.schedule')}
        onSelect={handleSelect}
      />
    </>
  );
}
