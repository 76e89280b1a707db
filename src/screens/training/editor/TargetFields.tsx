import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChipGroup} from '../../../components/ChipGroup';
import {QuantityField} from '../../../components/form/QuantityField';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {selectProfile} from '../../../core/slices/profile.slice';
import {getThreshold} from '../../../domain/workouts/targets';
import {
  STEP_MODES,
  TARGET_TYPES,
  type WorkoutSport,
} from '../../../domain/workouts/workout';
import {useAppSelector} from '../../../hooks/useStore';
import {SPACING} from '../../../theme/sizes';
import {HintRow} from './HintRow';
import type {StepFormState} from './useStepForm';

const LIMITS = ['low', 'high'] as const;

interface Props extends StepFormState {
  sport: WorkoutSport;
}

export function TargetFields({
  sport,
  form,
  inputs,
  setTargetScale,
}: Props): ReactElement {
  const {t} = useTranslation('training');
  const profile = useAppSelector(selectProfile);
  const {target, mode, isPercent} = form.values;
  const hasThreshold = getThreshold(target, profile) !== undefined;
  const scaleAction = {
    label: isPercent
      ? t(`editor.step.useAbsolute.${target}`)
      : t('editor.step.usePercent'),
    onPress: () => setTargetScale({isPercent: !isPercent}),
  };
  return (
    <>
      <SegmentedField
        label={t('editor.step.target')}
        options={TARGET_TYPES[sport].map(value => ({
          value,
          label: t(`targets.${value}`),
        }))}
        value={target}
        onChange={value => setTargetScale({target: value})}
      />
      <ChipGroup
        label={t('editor.step.mode')}
        options={STEP_MODES.map(value => ({
          value,
          label: t(`editor.step.modes.${value}`),
        }))}
        value={mode}
        onChange={value => form.setFieldValue('mode', value)}
      />
      <View style={styles.row}>
        {LIMITS.map(name => (
          <View key={name} style={styles.cell}>
            <QuantityField
              name={name}
              label={t(
                `editor.step.${target === 'pace' ? 'paceLimits' : 'limits'}.${name}`,
              )}
              placeholder={form.values.low}
              input={inputs[name]}
            />
          </View>
        ))}
      </View>
      <HintRow
        hint={
          mode === 'free'
            ? t('editor.step.freeHint')
            : t(`editor.step.scaleHints.${target}`)
        }
        action={hasThreshold ? scaleAction : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.m},
  cell: {flex: 1},
});
