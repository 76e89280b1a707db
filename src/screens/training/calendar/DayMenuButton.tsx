import compact from 'lodash/compact';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {IconButton} from '../../../components/IconButton';
import {type MenuItem, MenuSheet} from '../../../components/MenuSheet';
import {
  type ScheduledWorkout,
  useMovePlanDayMutation,
  useRemovePlanDayMutation,
  useShiftPlanMutation,
} from '../../../core/queries/plans.queries';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSheet} from '../../../hooks/useSheet';
import {formatCalendarDate} from '../../../i18n/formatCalendarDate';
import {awaitWrite} from '../awaitWrite';
import {DateSheet} from './DateSheet';

export function DayMenuButton({day}: {day: ScheduledWorkout}): ReactElement {
  const {t} = useTranslation('training');
  const {runIfEntitled} = useEntitlement('workouts');
  const [movePlanDay] = useMovePlanDayMutation();
  const [shiftPlan] = useShiftPlanMutation();
  const [removePlanDay] = useRemovePlanDayMutation();
  const menuSheet = useSheet();
  const moveSheet = useSheet();
  const shiftSheet = useSheet();
  const removeSheet = useSheet();

  const {name} = day.workout;
  const items = compact<MenuItem>([
    !day.done && {
      icon: 'calendar-arrow-right',
      label: t('calendar.move'),
      onPress: () => runIfEntitled(moveSheet.openSheet),
    },
    !day.done &&
      day.planId !== undefined && {
        icon: 'calendar-expand-horizontal',
        label: t('calendar.shift'),
        description: t('calendar.shiftHint'),
        onPress: () => runIfEntitled(shiftSheet.openSheet),
      },
    {
      icon: 'calendar-remove',
      label: t('calendar.remove'),
      isDestructive: true,
      onPress: removeSheet.openSheet,
    },
  ]);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('calendar.options', {name})}
        variant="muted"
        onPress={menuSheet.openSheet}
      />
      <MenuSheet {...menuSheet.sheetProps} title={name} items={items} />
      <DateSheet
        {...moveSheet.sheetProps}
        title={t('calendar.move')}
        date={day.date}
        onSelect={date => awaitWrite(movePlanDay({day, date}))}
      />
      <DateSheet
        {...shiftSheet.sheetProps}
        title={t('calendar.continueOn')}
        date={day.date}
        onSelect={date => awaitWrite(shiftPlan({day, date}))}
      />
      <ConfirmSheet
        {...removeSheet.sheetProps}
        title={t('calendar.removeTitle')}
        message={t('calendar.removeMessage', {
          name,
          date: formatCalendarDate(day.date, 'long'),
        })}
        confirmLabel={t('calendar.removeConfirm')}
        onConfirm={() => awaitWrite(removePlanDay(day.id))}
      />
    </>
  );
}
