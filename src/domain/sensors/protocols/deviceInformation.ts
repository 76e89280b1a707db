import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import trim from 'lodash/trim';
import {type Characteristic, defineCharacteristic} from '../gatt';
import type {DeviceInformation} from '../sensor';

const SERVICE_UUID = '180a';

export const DEVICE_INFORMATION_CHARACTERISTICS: Record<
  keyof DeviceInformation,
  Characteristic
> = {
  manufacturer: defineCharacteristic(SERVICE_UUID, '2a29'),
  model: defineCharacteristic(SERVICE_UUID, '2a24'),
  firmware: defineCharacteristic(SERVICE_UUID, '2a26'),
};

export function decodeDeviceText(bytes: Uint8Array): string {
  return trim(new TextDecoder().decode(bytes), '\0 ');
}
