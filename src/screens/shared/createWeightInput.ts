import {
  createQuantityInput,
  type QuantityInput,
} from '../../components/form/quantityInput';
import {WEIGHT_RANGE_KG} from '../../domain/profile';
import type {UnitSystem} from '../../domain/units';

export function createWeightInput(units: UnitSystem): QuantityInput {
  return createQuantityInput({
    quantity: 'mass',
    units,
    range: WEIGHT_RANGE_KG,
    fractionDigits: 1,
  });
}
