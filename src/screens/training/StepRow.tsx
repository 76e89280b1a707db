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
  formatEffort,
  formatStepLength,
  getEffortZoneName,
} from '../../i18n/formatWorkout';

interface Props {
  step: Step;
  onPress?(): void;
}

export function StepRow({step, onPress}: Props): ReactElement {
  const {t} = useTranslation('training');
  const profile = useAppSelector(selectProfile);
  return (
    <ListRow
      title={
        step.role === 'work'
          ? getEffortZoneName(step)
          : t(`step.roles.${step.role}`)
      }
      subtitle={formatEffort(step, profile, profile.units)}
      leading={<ZoneBadge zoneIndex={getEffortZoneIndex(step)} />}
      trailing={
        <Figure text={formatStepLength(step, profile.units)} size={20} />
      }
      onPress={onPress}
    />
  );
}
