import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QuantityField} from '../../../components/form/QuantityField';
import {SegmentedField} from '../../../components/form/SegmentedField';
import {useUnits} from '../../../i18n/unitsContext';
import {HintRow} from './HintRow';
import {STEP_ENDS} from './stepForm';
import type {StepFormState} from './useStepForm';

export function LengthFields({
  form,
  inputs,
  toggleDistanceUnit,
}: StepFormState): ReactElement {
  const {t} = useTranslation('training', {keyPrefix: 'editor.step'});
  const units = useUnits();
  const {end, isInMeters} = form.values;
  return (
    <>
      <SegmentedField
        label={t('end')}
        options={STEP_ENDS.map(value => ({value, label: t(`ends.${value}`)}))}
        value={end}
        onChange={value => form.setFieldValue('end', value)}
      />
      {end !== 'lap' && (
        <QuantityField
          key={end}
          name={end}
          label={t(end)}
          input={inputs[end]}
          unit={inputs[end].unit || t('durationUnit')}
        />
      )}
      {end === 'distance' && (
        <HintRow
          hint={t('distanceHint')}
          action={{
            label: isInMeters ? t(`useDistanceUnit.${units}`) : t('useMeters'),
            onPress: toggleDistanceUnit,
          }}
        />
      )}
    </>
  );
}
