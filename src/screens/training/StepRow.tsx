import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Figure} from '../../components/Figure';
import {ListRow} from '../../components/ListRow';
import {ZoneBadge} from '../../components/ZoneBadge';
import {selectProfile} from '../../core/slices/profile.slice';
import {getEffortZoneIndex} from '../../domain/workouts/targets';
import type {Step} from '../../domain/workouts/workout';
import {useAppSelector} from '../../hooks/useStore';
import {
  formatCadenceTarget,
  formatEffort,
  formatStepLength,
  getEffortZoneName,
} from '../../i18n/formatWorkout';
import {joinDetails} from '../../i18n/joinDetails';

interface Props {
  step: Step;
  onPress?(): void;
}

export function StepRow({step, onPress}: Props): ReactElement {
  const {t} = useTranslation('training');
  const profile = useAppSelector(selectProfile);
  const messageCount = step.messages?.length ?? 0;
  return (
    <ListRow
      title={
        step.role === 'work'
          ? getEffortZoneName(step)
          : t(`step.roles.${step.role}`)
      }
      subtitle={joinDetails([
        formatEffort(step, profile, profile.units),
        step.cadence && formatCadenceTarget(step.cadence),
        messageCount > 0 && t('step.messageCount', {count: messageCount}),
      ])}
      leading={<ZoneBadge zoneIndex={getEffortZoneIndex(step)} />}
      trailing={
        <Figure text={formatStepLength(step, profile.units)} size={20} />
      }
      onPress={onPress}
    />
  );
}
