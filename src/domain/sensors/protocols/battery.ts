import {readFields} from '../bytes';
import {defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

export const BATTERY: Protocol = {
  id: 'battery',
  characteristic: defineCharacteristic('180f', '2a19'),
  isPolled: true,
  readMeasurement({bytes}) {
    const values = readFields(bytes, [{name: 'batteryPct', type: 'uint8'}]);
    return values && {values};
  },
};
