import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {QuantityField} from '../../components/form/QuantityField';
import {updateProfile} from '../../core/slices/profile.slice';
import {THRESHOLD_FIELDS} from '../../domain/workouts/targets';
import type {TargetType} from '../../domain/workouts/workout';
import {useAppDispatch} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import {createThresholdInputs} from '../shared/createThresholdInputs';

const INPUT_NAMES = {power: 'ftp', hr: 'maxHr', pace: 'pace'} as const;
/** Typical of a recreational athlete. The pace is in seconds per meter. */
const EXAMPLE_VALUES = {ftp: 180, maxHr: 185, pace: 0.36};

export interface ThresholdSheetProps {
  isOpen: boolean;
  /** The target types whose thresholds are asked for. */
  targets: TargetType[];
  /** Called after `onClose`, once the profile has them. */
  onSave(): void;
  onClose(): void;
}

export function ThresholdSheet({
  targets,
  onSave,
  ...sheetProps
}: ThresholdSheetProps): ReactElement {
  const {t} = useTranslation(['training', 'settings']);
  const dispatch = useAppDispatch();
  const inputs = createThresholdInputs(useUnits());
  const names = targets.map(target => INPUT_NAMES[target]);

  const form = useFormik({
    initialValues: {ftp: '', maxHr: '', pace: ''},
    validationSchema: object(
      Object.fromEntries(
        names.map(name => [name, inputs[name].requiredSchema]),
      ),
    ),
    onSubmit(values, {resetForm}) {
      for (const target of targets) {
        const name = INPUT_NAMES[target];
        const value = inputs[name].parseText(values[name]);
        const threshold = target === 'pace' ? 1 / value : value;
        dispatch(updateProfile({[THRESHOLD_FIELDS[target]]: threshold}));
      }
      resetForm();
      sheetProps.onClose();
      onSave();
    },
  });

  return (
    <Sheet {...sheetProps} title={t('thresholds.title')}>
      <Text color="textSecondary">{t('thresholds.message')}</Text>
      <FormikProvider value={form}>
        {names.map(name => (
          <QuantityField
            key={name}
            name={name}
            label={t(`settings:thresholds.${name}`)}
            hint={t(`settings:thresholds.${name}Hint`)}
            placeholder={t('thresholds.example', {
              value: inputs[name].formatText(EXAMPLE_VALUES[name]),
            })}
            input={inputs[name]}
          />
        ))}
      </FormikProvider>
      <Button label={t('thresholds.confirm')} onPress={form.submitForm} />
    </Sheet>
  );
}
