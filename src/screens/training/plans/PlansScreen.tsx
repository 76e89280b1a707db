import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Touchable} from '../../../components/Touchable';
import {listSportOptions} from '../../../components/commonOptions';
import {PLAN_CATALOG} from '../../../domain/plans/planCatalog';
import {
  getWorkoutSport,
  WORKOUT_SPORTS,
} from '../../../domain/workouts/workout';
import {useSettings} from '../../../hooks/useSettings';
import type {TrainingScreenProps} from '../../../navigation/types';
import {PlanCard} from './PlanCard';

export function PlansScreen({
  navigation,
}: TrainingScreenProps<'Plans'>): ReactElement {
  const {t} = useTranslation(['training', 'common']);
  const [settings] = useSettings();
  const [sport, setSport] = useState(getWorkoutSport(settings.sport));
  return (
    <Screen title={t('plans.title')} onBack={navigation.goBack}>
      <SegmentedControl
        label={t('common:sport')}
        variant="header"
        options={listSportOptions(WORKOUT_SPORTS)}
        value={sport}
        onChange={value => setSport(value)}
      />
      {PLAN_CATALOG.filter(plan => plan.sport === sport).map(plan => (
        <Touchable
          key={plan.id}
          onPress={() => navigation.navigate('PlanDetail', {planId: plan.id})}>
          <PlanCard plan={plan} />
        </Touchable>
      ))}
    </Screen>
  );
}
