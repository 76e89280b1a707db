import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {selectIsTrainerFollowingWorkout} from '../../../core/selectors/sensors';
import {
  isTrainerFault,
  type TrainerMode,
  type TrainerState,
} from '../../../domain/sensors/trainer';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppSelector} from '../../../hooks/useStore';
import {TargetStepper} from './TargetStepper';

interface Props {
  trainer: TrainerState;
}

export function TrainerControls({
  trainer: {capabilities, status, target},
}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {trainer} = useRuntime();
  const isFollowingWorkout = useAppSelector(selectIsTrainerFollowingWorkout);

  if (capabilities.modes.length === 0) {
    return <Text color="textSecondary">{t('trainer.notControllable')}</Text>;
  }
  if (isFollowingWorkout) {
    return <Text color="textSecondary">{t('trainer.followsWorkout')}</Text>;
  }
  const takeControl = target && {
    label: t('trainer.takeControl'),
    onPress: () => trainer.setTarget(target),
  };
  return (
    <>
      <SegmentedControl<TrainerMode | ''>
        label={t('trainer.mode')}
        options={capabilities.modes.map(value => ({
          value,
          label: t(`trainer.modes.${value}`),
        }))}
        value={target?.mode ?? ''}
        onChange={mode => mode && trainer.setMode(mode)}
      />
      {isTrainerFault(status) && (
        <Banner
          icon="alert"
          title={t(`trainer.faults.${status}.title`)}
          message={t(`trainer.faults.${status}.message`)}
          action={status === 'lost' ? takeControl : undefined}
        />
      )}
      {target ? (
        <>
          <TargetStepper
            target={target}
            capabilities={capabilities}
            figureSize={46}
          />
          <Button
            label={t('trainer.release')}
            size="small"
            variant="link"
            onPress={() => trainer.clearTarget()}
          />
        </>
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('trainer.idleHint')}
        </Text>
      )}
    </>
  );
}
