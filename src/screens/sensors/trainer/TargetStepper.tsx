import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QuantityFigure} from '../../../components/QuantityFigure';
import {Stepper} from '../../../components/Stepper';
import {
  createTarget,
  getTargetRange,
  getTargetValue,
  type TrainerCapabilities,
  type TrainerTarget,
} from '../../../domain/sensors/trainer';
import {useRuntime} from '../../../hooks/useRuntime';

const MODE_FORMATS = {
  power: {quantity: 'power', step: 5},
  resistance: {quantity: 'percent', step: 5},
  grade: {quantity: 'grade', step: 0.5},
} as const;

/** A constant width keeps the buttons under the thumb when the number of digits changes. */
const FIGURE_WIDTH_RATIO = 2.6;

interface Props {
  target: TrainerTarget;
  capabilities: TrainerCapabilities;
  figureSize: number;
}

export function TargetStepper({
  target,
  capabilities,
  figureSize,
}: Props): ReactElement {
  const {t} = useTranslation('sensors');
  const {trainer} = useRuntime();
  const {quantity, step} = MODE_FORMATS[target.mode];
  const value = getTargetValue(target);
  return (
    <Stepper
      label={t(`trainer.values.${target.mode}`)}
      value={value}
      range={getTargetRange(target.mode, capabilities)}
      step={step}
      onChange={newValue =>
        trainer.setTarget(createTarget(target.mode, newValue))
      }>
      <View
        style={[styles.figure, {minWidth: FIGURE_WIDTH_RATIO * figureSize}]}>
        <QuantityFigure quantity={quantity} value={value} size={figureSize} />
      </View>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  figure: {alignItems: 'center'},
});
