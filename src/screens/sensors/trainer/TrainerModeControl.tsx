import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {selectIsRouteMode} from '../../../core/selectors/guidance';
import {setRouteMode} from '../../../core/slices/guidance.slice';
import type {TrainerMode, TrainerState} from '../../../domain/sensors/trainer';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

/** `route` is the trainer's `grade` mode, with the grade set by a route. */
type Mode = TrainerMode | 'route';

interface Props extends Pick<TrainerState, 'capabilities' | 'target'> {
  /** Closes the sheet around the control before the upgrade sheet opens. */
  onClose?(): void;
}

export function TrainerModeControl({
  capabilities,
  target,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {trainer} = useRuntime();
  const dispatch = useAppDispatch();
  const isRouteMode = useAppSelector(selectIsRouteMode);
  const {isEntitled, openUpgrade} = useEntitlement('routeSimulation');

  function handleChange(mode: Mode): void {
    if (mode !== 'route') {
      dispatch(setRouteMode(false));
      trainer.setMode(mode);
    } else if (isEntitled) {
      dispatch(setRouteMode(true));
    } else {
      onClose?.();
      openUpgrade();
    }
  }

  const modes: readonly Mode[] = capabilities.modes.includes('grade')
    ? [...capabilities.modes, 'route']
    : capabilities.modes;
  return (
    <SegmentedControl<Mode | ''>
      label={t('trainer.mode')}
      options={modes.map(value => ({
        value,
        label: t(`trainer.modes.${value}`),
      }))}
      value={isRouteMode ? 'route' : (target?.mode ?? '')}
      onChange={mode => mode && handleChange(mode)}
    />
  );
}
