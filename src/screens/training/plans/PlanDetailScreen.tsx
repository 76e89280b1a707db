import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {useStartPlanMutation} from '../../../core/queries/plans.queries';
import {getPlan} from '../../../domain/plans/planCatalog';
import type {PlanSchedule} from '../../../domain/plans/planDay';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useSheet} from '../../../hooks/useSheet';
import type {TrainingScreenProps} from '../../../navigation/types';
import {awaitWrite} from '../awaitWrite';
import {PlanCard} from './PlanCard';
import {ScheduleSheet} from './ScheduleSheet';
import {WeekCard} from './WeekCard';
import {usePlanWeeks} from './usePlanWeeks';

export function PlanDetailScreen({
  navigation,
  route,
}: TrainingScreenProps<'PlanDetail'>): ReactElement {
  const plan = getPlan(route.params.planId);
  const {t} = useTranslation('training');
  const weeks = usePlanWeeks(plan);
  const {isEntitled, runIfEntitled} = useEntitlement('workouts');
  const [startPlan] = useStartPlanMutation();
  const {openSheet, sheetProps} = useSheet();

  async function handleSubmit(schedule: PlanSchedule): Promise<void> {
    sheetProps.onClose();
    if (await awaitWrite(startPlan({planId: plan.id, ...schedule}))) {
      navigation.popToTop();
    }
  }

  return (
    <Screen
      title={t('plans.detailTitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={isEntitled ? 'calendar-plus' : 'lock'}
          label={t('plans.start')}
          onPress={() => runIfEntitled(openSheet)}
        />
      }>
      <PlanCard plan={plan} />
      {weeks.map((week, index) => (
        <WeekCard key={index} week={week} weekNumber={index + 1} />
      ))}
      <ScheduleSheet {...sheetProps} plan={plan} onSubmit={handleSubmit} />
    </Screen>
  );
}
