import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Heading} from '../../../components/Heading';
import {Text} from '../../../components/Text';
import {countWeeklySessions, type Plan} from '../../../domain/plans/plan';
import {SECONDS_PER_HOUR} from '../../../domain/units';
import {listTargetTypes} from '../../../domain/workouts/workout';
import {joinDetails} from '../../../i18n/joinDetails';
import {WeeklyLoadChart} from './WeeklyLoadChart';
import {usePlanWeeks} from './usePlanWeeks';

export function PlanCard({plan}: {plan: Plan}): ReactElement {
  const {t} = useTranslation('training');
  const weeks = usePlanWeeks(plan);

  const peakDurationS = Math.max(...weeks.map(week => week.durationS));
  const [target] = listTargetTypes(weeks[0].workouts[0].steps);
  return (
    <Card>
      <Heading
        title={plan.name}
        variant="cardTitle"
        caption={joinDetails([
          t('plans.weekCount', {weekCount: weeks.length}),
          t(`plans.sessions.${plan.sport}`, {
            sessionCount: countWeeklySessions(plan),
          }),
          t('plans.peakHours', {
            hours: Math.round(peakDurationS / SECONDS_PER_HOUR),
          }),
          t(`targets.${target}`),
        ])}
      />
      <WeeklyLoadChart weeks={weeks} />
      <Text>{plan.description}</Text>
    </Card>
  );
}
