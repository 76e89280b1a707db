import {convertSpeedToPace, type Quantity} from '../../domain/units';

/** Converts a plotted value to `quantity`. Pace is plotted as speed, so that faster is higher. */
export function convertReading(
  quantity: Quantity,
  value: number | undefined,
): number | undefined {
  return quantity === 'pace' ? convertSpeedToPace(value) : value;
}
