import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {LabeledField} from '../../../components/form/LabeledField';
import {useListPlanProgressQuery} from '../../../core/queries/plans.queries';
import {countWeeklySessions, type Plan} from '../../../domain/plans/plan';
import {
  createDefaultSchedule,
  type PlanSchedule,
  schedulePlan,
} from '../../../domain/plans/planDay';
import {useToday} from '../../../hooks/useToday';
import {
  formatCalendarDate,
  formatWeekday,
} from '../../../i18n/formatCalendarDate';
import {WeekdayPicker} from './WeekdayPicker';

interface Props {
  plan: Plan;
  isOpen: boolean;
  onSubmit(schedule: PlanSchedule): void;
  onClose(): void;
}

export function ScheduleSheet({
  plan,
  onSubmit,
  ...sheetProps
}: Props): ReactElement {
  const {t} = useTranslation('training', {keyPrefix: 'plans.schedule'});
  const today = useToday();
  const {data: scheduledPlans} = useListPlanProgressQuery();
  const sessionCount = countWeeklySessions(plan);
  const {values, errors, setFieldValue, submitForm} = useFormik({
    initialValues: createDefaultSchedule(plan, today),
    validationSchema: object({
      weekdays: array().length(
        sessionCount,
        t('weekdaysError', {sessionCount}),
      ),
    }),
    onSubmit,
  });

  const lastDay =
    values.weekdays.length === sessionCount
      ? schedulePlan(plan, values).at(-1)
      : undefined;
  return (
    <Sheet
      {...sheetProps}
      title={t('title')}
      footer={
        <Button
          label={t('confirm')}
          isDisabled={lastDay === undefined}
          onPress={submitForm}
        />
      }>
      <LabeledField
        label={t('weekdays')}
        error={errors.weekdays?.toString()}
        hint={
          lastDay &&
          t('weekdaysHint', {
            weekday: formatWeekday(Math.max(...values.weekdays), 'dddd'),
            date: formatCalendarDate(lastDay.date, 'long'),
          })
        }>
        <WeekdayPicker
          weekdays={values.weekdays}
          onChange={weekdays => setFieldValue('weekdays', weekdays)}
        />
      </LabeledField>
      <LabeledField label={t('startDate')}>
        <MonthCalendar
          today={today}
          minDate={today}
          selectedDate={values.startDate}
          onSelect={date => setFieldValue('startDate', date)}
        />
      </LabeledField>
      {scheduledPlans?.some(({planId}) => planId === plan.id) && (
        <Text variant="caption" color="textSecondary">
          {t('replaces')}
        </Text>
      )}
    </Sheet>
  );
}
