import {string, type StringSchema} from 'yup';
import {
  createQuantityInput,
  type QuantityInput,
} from '../../components/form/quantityInput';
import type {Bike} from '../../domain/bike';
import {
  type GearSetName,
  parseTeeth,
  WHEEL_CIRCUMFERENCE_RANGE_MM,
} from '../../domain/drivetrain';
import {i18n} from '../../i18n/i18n';

const MILLIMETERS_PER_METER = 1000;

export type DrivetrainValues = Record<'wheel' | GearSetName, string>;

/** Tire charts give millimeters in both unit systems. */
export function createWheelInput(): QuantityInput {
  const input = createQuantityInput({
    quantity: 'count',
    units: 'metric',
    range: WHEEL_CIRCUMFERENCE_RANGE_MM,
  });
  return {...input, unit: i18n.t('units:millimeter')};
}

function createTeethSchema(name: GearSetName): StringSchema {
  return string().test({
    message: i18n.t(`sensors:drivetrain.${name}.error`),
    test: (text = '') => parseTeeth(text, name) !== undefined,
  });
}

export function createDrivetrainSchemas(): Record<
  keyof DrivetrainValues,
  StringSchema
> {
  return {
    wheel: createWheelInput().requiredSchema,
    chainringTeeth: createTeethSchema('chainringTeeth'),
    sprocketTeeth: createTeethSchema('sprocketTeeth'),
  };
}

export function formatTeeth(teeth: readonly number[]): string {
  return teeth.join(' ');
}

export function formatDrivetrain(bike: Bike): DrivetrainValues {
  const circumferenceMm = bike.wheelCircumferenceM * MILLIMETERS_PER_METER;
  return {
    wheel: createWheelInput().formatText(circumferenceMm),
    chainringTeeth: formatTeeth(bike.chainringTeeth),
    sprocketTeeth: formatTeeth(bike.sprocketTeeth),
  };
}

export function parseDrivetrain(
  values: DrivetrainValues,
): Pick<Bike, 'wheelCircumferenceM' | GearSetName> {
  const circumferenceMm = createWheelInput().parseText(values.wheel);
  return {
    wheelCircumferenceM: circumferenceMm / MILLIMETERS_PER_METER,
    chainringTeeth: parseTeeth(values.chainringTeeth, 'chainringTeeth') ?? [],
    sprocketTeeth: parseTeeth(values.sprocketTeeth, 'sprocketTeeth') ?? [],
  };
}
