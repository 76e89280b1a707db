import type {GattClient} from '../../device/bluetooth';
import type {Characteristic} from '../../domain/sensors/gatt';

/** Returns nothing if the device lacks `characteristic`, refuses the read or drops out. */
export async function readOptionalValue(
  gatt: GattClient,
  characteristic: Characteristic,
): Promise<Uint8Array | undefined> {
  try {
    return await gatt.readValue(characteristic);
  } catch {
    return undefined;
  }
}
