import {type FormikContextType, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {
  createQuantityInput,
  type QuantityInput,
} from '../../components/form/quantityInput';
import {
  type Bike,
  BIKE_MASS_RANGE_KG,
  CDA_BY_POSITION,
  CDA_RANGE,
  CRR_BY_SURFACE,
  CRR_RANGE,
  type RidingPosition,
  type Surface,
} from '../../domain/bike';
import {useUnits} from '../../i18n/unitsContext';
import {
  createDrivetrainSchemas,
  type DrivetrainValues,
  formatDrivetrain,
  parseDrivetrain,
} from './drivetrainForm';

type NumericField = 'mass' | 'cda' | 'crr';
type Values = Pick<Bike, 'name' | 'position' | 'surface'> &
  Record<NumericField, string> &
  DrivetrainValues;

interface BikeForm {
  form: FormikContextType<Values>;
  inputs: Record<NumericField, QuantityInput>;
  /** The drag area follows the position, unless the user has entered their own. */
  setPosition(position: RidingPosition): void;
  /** The rolling resistance follows the surface in the same way. */
  setSurface(surface: Surface): void;
}

export function useBikeForm(
  bike: Bike,
  onSave: (bike: Bike) => void,
): BikeForm {
  const {t} = useTranslation();
  const units = useUnits();
  const inputs = {
    mass: createQuantityInput({
      quantity: 'mass',
      units,
      range: BIKE_MASS_RANGE_KG,
      fractionDigits: 1,
    }),
    cda: createQuantityInput({
      quantity: 'ratio',
      units,
      range: CDA_RANGE,
      fractionDigits: 3,
    }),
    crr: createQuantityInput({
      quantity: 'ratio',
      units,
      range: CRR_RANGE,
      fractionDigits: 4,
    }),
  };

  const form = useFormik<Values>({
    initialValues: {
      name: bike.name,
      position: bike.position,
      surface: bike.surface,
      mass: inputs.mass.formatText(bike.massKg),
      cda: inputs.cda.formatText(bike.cda),
      crr: inputs.crr.formatText(bike.crr),
      ...formatDrivetrain(bike),
    },
    validationSchema: object({
      name: string().trim().required(t('validation.required')),
      mass: inputs.mass.requiredSchema,
      cda: inputs.cda.requiredSchema,
      crr: inputs.crr.requiredSchema,
      ...createDrivetrainSchemas(),
    }),
    onSubmit: values =>
      onSave({
        ...bike,
        name: values.name.trim(),
        position: values.position,
        surface: values.surface,
        massKg: inputs.mass.parseText(values.mass),
        cda: inputs.cda.parseText(values.cda),
        crr: inputs.crr.parseText(values.crr),
        ...parseDrivetrain(values),
      }),
  });

  function replaceTypicalValue(
    name: 'cda' | 'crr',
    previousValue: number,
    nextValue: number,
  ): string {
    const text = form.values[name];
    const value = inputs[name].parseOptionalText(text) ?? previousValue;
    return value === previousValue ? inputs[name].formatText(nextValue) : text;
  }

  return {
    form,
    inputs,
    setPosition: position =>
      form.setValues({
        ...form.values,
        position,
        cda: replaceTypicalValue(
          'cda',
          CDA_BY_POSITION[form.values.position],
          CDA_BY_POSITION[position],
        ),
      }),
    setSurface: surface =>
      form.setValues({
        ...form.values,
        surface,
        crr: replaceTypicalValue(
          'crr',
          CRR_BY_SURFACE[form.values.surface],
          CRR_BY_SURFACE[surface],
        ),
      }),
  };
}
