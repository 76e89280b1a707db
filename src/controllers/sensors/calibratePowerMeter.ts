import type {GattClient} from '../../device/bluetooth';
import type {Clock} from '../../device/clock';
import {
  decodeZeroOffsetResponse,
  POWER_CONTROL_POINT,
  POWER_FEATURE,
  supportsZeroOffset,
  ZERO_OFFSET_COMMAND,
} from '../../domain/sensors/protocols/cyclingPower';
import {ControlPoint} from './controlPoint';
import {readOptionalValue} from './readOptionalValue';

const CALIBRATION_TIMEOUT_MS = 30_000;

export interface Calibration {
  outcome: 'success' | 'unsupported' | 'failed' | 'noResponse';
  offset?: number;
}

/** Sets the zero offset. The cranks must be stationary and unloaded. */
export async function calibratePowerMeter(
  gatt: GattClient,
  clock: Clock,
): Promise<Calibration> {
  if (!gatt.hasCharacteristic(POWER_CONTROL_POINT)) {
    return {outcome: 'unsupported'};
  }
  const controlPoint = new ControlPoint(gatt, clock, {
    characteristic: POWER_CONTROL_POINT,
    timeoutMs: CALIBRATION_TIMEOUT_MS,
    decodeResponse: decodeZeroOffsetResponse,
  });
  try {
    // Nothing signals that indications are enabled; this read gives them the time.
    const features = await readOptionalValue(gatt, POWER_FEATURE);
    if (features && !supportsZeroOffset(features)) {
      return {outcome: 'unsupported'};
    }
    const response = await controlPoint.sendCommand(ZERO_OFFSET_COMMAND);
    if (response === undefined) {
      return {outcome: 'noResponse'};
    }
    const {result, offset} = response;
    return result === 'success' || result === 'unsupported'
      ? {outcome: result, offset}
      : {outcome: 'failed'};
  } finally {
    controlPoint.unsubscribe();
  }
}
