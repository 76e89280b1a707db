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
  /** Also resets the drag area to the position's typical value. */
  setPosition(position: RidingPosition): void;
  /** Also resets the rolling resistance to the surface's typical value. */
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

  return {
    form,
    inputs,
    setPosition: position =>
      form.setValues({
        ...form.values,
        position,
        cda: inputs.cda.formatText(CDA_BY_POSITION[position]),
      }),
    setSurface: surface =>
      form.setValues({
        ...form.values,
        surface,
        crr: inputs.crr.formatText(CRR_BY_SURFACE[surface]),
      }),
  };
}
