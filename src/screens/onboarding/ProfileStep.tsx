import {FormikProvider, useFormik} from 'formik';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {lazy, object} from 'yup';
import {Button} from '../../components/Button';
import {SportPicker} from '../../components/SportPicker';
import {listUnitOptions} from '../../components/commonOptions';
import {LabeledField} from '../../components/form/LabeledField';
import {QuantityField} from '../../components/form/QuantityField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {updateProfile} from '../../core/slices/profile.slice';
import {updateSettings} from '../../core/slices/settings.slice';
import {getDefaultWeeklyGoalM} from '../../domain/profile';
import type {Sport} from '../../domain/sport';
import type {UnitSystem} from '../../domain/units';
import {useAppDispatch} from '../../hooks/useStore';
import {SPACING} from '../../theme/sizes';
import {createWeightInput} from '../shared/createWeightInput';

interface Values {
  units: UnitSystem;
  weight: string;
}

const SCHEMA = lazy(({units}: Values) =>
  object({weight: createWeightInput(units).requiredSchema}),
);

interface Props {
  onDone(): void;
  onRestore(): void;
}

export function ProfileStep({onDone, onRestore}: Props): ReactElement {
  const {t} = useTranslation(['onboarding', 'common']);
  const dispatch = useAppDispatch();
  const [sport, setSport] = useState<Sport>('ride');
  const form = useFormik<Values>({
    initialValues: {units: 'metric', weight: ''},
    validationSchema: SCHEMA,
    onSubmit({units, weight}) {
      dispatch(
        updateProfile({
          units,
          weightKg: createWeightInput(units).parseText(weight),
          weeklyGoalM: getDefaultWeeklyGoalM(sport, units),
        }),
      );
      dispatch(updateSettings({sport}));
      onDone();
    },
  });

  return (
    <FormikProvider value={form}>
      <LabeledField label={t('profile.sport')}>
        <SportPicker value={sport} onChange={setSport} />
      </LabeledField>
      <SegmentedField
        label={t('common:units')}
        options={listUnitOptions()}
        value={form.values.units}
        onChange={units => form.setFieldValue('units', units)}
      />
      <QuantityField
        name="weight"
        label={t('profile.weight')}
        input={createWeightInput(form.values.units)}
      />
      <View style={styles.buttons}>
        <Button label={t('continue')} onPress={form.submitForm} />
        <Button
          label={t('profile.restore')}
          size="small"
          variant="link"
          onPress={onRestore}
        />
      </View>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: SPACING.xs, marginTop: SPACING.xs},
});
