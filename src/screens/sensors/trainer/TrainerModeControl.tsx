import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {selectIsRouteMode} from '../../../core/selectors/guidance';
import {setRouteMode} from '../../../core/slices/guidance.slice';
import {
  TRAINER_MODES,
  type TrainerMode,
  type TrainerState,
} from '../../../domain/sensors/trainer';
import {useEntitlement} from '../../../hooks/useEntitlement';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';

/** Below this width, at the user's text size, four full labels do not fit. */
const MIN_WIDTH_FOR_FULL_LABELS = 384;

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
  const {width, fontScale} = useWindowDimensions();
  const dispatch = useAppDispatch();
  const isRouteMode = useAppSelector(selectIsRouteMode);
  const {isEntitled, runIfEntitled} = useEntitlement('routeSimulation');

  function handleChange(mode: Mode): void {
    if (mode !== 'route') {
      dispatch(setRouteMode(false));
      trainer.setMode(mode);
      return;
    }
    if (!isEntitled) {
      onClose?.();
    }
    runIfEntitled(() => dispatch(setRouteMode(true)));
  }

  const modes: readonly Mode[] = capabilities.modes.includes('grade')
    ? [...capabilities.modes, 'route']
    : capabilities.modes;
  const needsShortLabels =
    modes.length > TRAINER_MODES.length &&
    width / fontScale < MIN_WIDTH_FOR_FULL_LABELS;
  return (
    <SegmentedControl<Mode | ''>
      label={t('trainer.mode')}
      options={modes.map(value => ({
        value,
        label: t(
          `trainer.${needsShortLabels ? 'shortModes' : 'modes'}.${value}`,
        ),
      }))}
      value={isRouteMode ? 'route' : (target?.mode ?? '')}
      onChange={mode => mode && handleChange(mode)}
    />
  );
}
