import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {QuantityField} from '../../components/form/QuantityField';
import {SegmentedField} from '../../components/form/SegmentedField';
import {createQuantityInput} from '../../components/form/quantityInput';
import {selectProfile, updateProfile} from '../../core/slices/profile.slice';
import {getBirthYearRange, WEEKLY_GOAL_RANGE_M} from '../../domain/profile';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {FormScreen} from '../shared/FormScreen';
import {createWeightInput} from '../shared/createWeightInput';

const SEX_OPTIONS = ['female', 'male', 'unspecified'] as const;

export function ProfileScreen({
  navigation,
}: SettingsScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation('settings');
  const {device} = useRuntime();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);

  const {units} = profile;
  const weightInput = createWeightInput(units);
  const goalInput = createQuantityInput({
    quantity: 'distance',
    units,
    range: WEEKLY_GOAL_RANGE_M,
    fractionDigits: 1,
  });
  const yearInput = createQuantityInput({
    quantity: 'count',
    units,
    range: getBirthYearRange(device.clock.getTimeMs()),
  });

  const form = useFormik({
    initialValues: {
      weight: weightInput.formatText(profile.weightKg),
      weeklyGoal: goalInput.formatText(profile.weeklyGoalM),
      birthYear: yearInput.formatText(profile.birthYear),
      sex: profile.sex,
    },
    validationSchema: object({
      weight: weightInput.requiredSchema,
      weeklyGoal: goalInput.requiredSchema,
      birthYear: yearInput.optionalSchema,
    }),
    onSubmit({weight, weeklyGoal, birthYear, sex}) {
      dispatch(
        updateProfile({
          weightKg: weightInput.parseText(weight),
          weeklyGoalM: goalInput.parseText(weeklyGoal),
          birthYear: yearInput.parseOptionalText(birthYear),
          sex,
        }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('profile.title')} form={form}>
      <Card>
        <QuantityField
          name="weight"
          label={t('profile.weight')}
          input={weightInput}
        />
        <QuantityField
          name="weeklyGoal"
          label={t('profile.weeklyGoal')}
          hint={t('profile.weeklyGoalHint')}
          input={goalInput}
        />
      </Card>
      <Card title={t('profile.calories')}>
        <Text color="textSecondary">{t('profile.caloriesHint')}</Text>
        <QuantityField
          name="birthYear"
          label={t('profile.birthYear')}
          placeholder={t('optional')}
          input={yearInput}
        />
        <SegmentedField
          label={t('profile.sex')}
          options={SEX_OPTIONS.map(value => ({
            value,
            label: t(`profile.sexes.${value}`),
          }))}
          value={form.values.sex ?? 'unspecified'}
          onChange={sex =>
            form.setFieldValue('sex', sex === 'unspecified' ? undefined : sex)
          }
        />
      </Card>
    </FormScreen>
  );
}
