import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {selectIsRouteMode} from '../../../core/selectors/guidance';
import {selectIsTrainerFollowingWorkout} from '../../../core/selectors/sensors';
import {setRouteMode} from '../../../core/slices/guidance.slice';
import {
  isTrainerFault,
  type TrainerState,
} from '../../../domain/sensors/trainer';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {TrainerRoutePicker} from '../../guidance/TrainerRoutePicker';
import {TargetStepper} from './TargetStepper';
import {TrainerModeControl} from './TrainerModeControl';

interface Props {
  trainer: TrainerState;
  /** Closes the sheet that the controls are in. */
  onClose?(): void;
}

export function TrainerControls({
  trainer: {capabilities, status, target},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {trainer} = useRuntime();
  const dispatch = useAppDispatch();
  const isFollowingWorkout = useAppSelector(selectIsTrainerFollowingWorkout);
  const isRouteMode = useAppSelector(selectIsRouteMode);

  function handleRelease(): void {
    dispatch(setRouteMode(false));
    trainer.clearTarget();
  }

  if (capabilities.modes.length === 0) {
    return <Text color="textSecondary">{t('trainer.notControllable')}</Text>;
  }
  if (isFollowingWorkout) {
    return (
      <>
        <FaultBanner status={status} target={target} />
        <Text color="textSecondary">{t('trainer.followsWorkout')}</Text>
      </>
    );
  }
  return (
    <>
      <TrainerModeControl
        capabilities={capabilities}
        target={target}
        onClose={onClose}
      />
      <FaultBanner status={status} target={target} />
      {isRouteMode && <TrainerRoutePicker />}
      {target && !isRouteMode && (
        <TargetStepper
          target={target}
          capabilities={capabilities}
          figureSize={46}
        />
      )}
      {target || isRouteMode ? (
        <Button
          label={t('trainer.release')}
          size="small"
          variant="link"
          onPress={handleRelease}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {t('trainer.idleHint')}
        </Text>
      )}
    </>
  );
}

function FaultBanner({
  status,
  target,
}: Pick<TrainerState, 'status' | 'target'>): ReactElement | null {
  const {t} = useTranslation('sensors');
  const {trainer} = useRuntime();

  if (!isTrainerFault(status)) {
    return null;
  }
  const takeControlAction = target && {
    label: t('trainer.takeControl'),
    onPress: () => trainer.setTarget(target),
  };
  return (
    <Banner
      icon="alert"
      title={t(`trainer.faults.${status}.title`)}
      message={t(`trainer.faults.${status}.message`)}
      action={status === 'lost' ? takeControlAction : undefined}
    />
  );
}
