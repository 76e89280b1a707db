import {
  createQuantityInput,
  type QuantityInput,
} from '../../components/form/quantityInput';
import {
  FTP_RANGE_W,
  MAX_HR_RANGE,
  THRESHOLD_PACE_RANGE_S_PER_M,
  W_PRIME_RANGE_J,
} from '../../domain/profile';
import type {UnitSystem} from '../../domain/units';

export function createThresholdInputs(
  units: UnitSystem,
): Record<'ftp' | 'maxHr' | 'pace' | 'wPrime', QuantityInput> {
  return {
    ftp: createQuantityInput({quantity: 'power', units, range: FTP_RANGE_W}),
    maxHr: createQuantityInput({
      quantity: 'heartRate',
      units,
      range: MAX_HR_RANGE,
    }),
    pace: createQuantityInput({
      quantity: 'pace',
      units,
      range: THRESHOLD_PACE_RANGE_S_PER_M,
    }),
    wPrime: createQuantityInput({
      quantity: 'workReserve',
      units,
      range: W_PRIME_RANGE_J,
      fractionDigits: 1,
    }),
  };
}
