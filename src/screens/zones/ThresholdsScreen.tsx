import {useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Card} from '../../components/Card';
import {QuantityField} from '../../components/form/QuantityField';
import {selectProfile, updateProfile} from '../../core/slices/profile.slice';
import {convertSpeedToPace} from '../../domain/units';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import type {RootScreenProps} from '../../navigation/types';
import {FormScreen} from '../shared/FormScreen';
import {createThresholdInputs} from '../shared/createThresholdInputs';

const FIELD_NAMES = ['ftp', 'maxHr', 'pace', 'wPrime'] as const;

export function ThresholdsScreen({
  navigation,
}: RootScreenProps<'Thresholds'>): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectProfile);
  const inputs = createThresholdInputs(profile.units);

  const form = useFormik({
    initialValues: {
      ftp: inputs.ftp.formatText(profile.ftpW),
      maxHr: inputs.maxHr.formatText(profile.maxHr),
      pace: inputs.pace.formatText(
        convertSpeedToPace(profile.thresholdSpeedMs),
      ),
      wPrime: inputs.wPrime.formatText(profile.wPrimeJ),
    },
    validationSchema: object({
      ftp: inputs.ftp.optionalSchema,
      maxHr: inputs.maxHr.optionalSchema,
      pace: inputs.pace.optionalSchema,
      wPrime: inputs.wPrime.optionalSchema,
    }),
    onSubmit(values) {
      const pace = inputs.pace.parseOptionalText(values.pace);
      dispatch(
        updateProfile({
          ftpW: inputs.ftp.parseOptionalText(values.ftp),
          maxHr: inputs.maxHr.parseOptionalText(values.maxHr),
          thresholdSpeedMs: pace && 1 / pace,
          wPrimeJ: inputs.wPrime.parseOptionalText(values.wPrime),
        }),
      );
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('thresholds.title')} form={form}>
      <Card>
        {FIELD_NAMES.map(name => (
          <QuantityField
            key={name}
            name={name}
            label={t(`thresholds.${name}`)}
            hint={t(`thresholds.${name}Hint`)}
            placeholder={t('optional')}
            input={inputs[name]}
          />
        ))}
      </Card>
    </FormScreen>
  );
}
