/** UUIDs are in their 128-bit form, in lower case. */
export interface Characteristic {
  serviceUuid: string;
  uuid: string;
}

export interface Advertisement {
  /** A MAC address on Android, a UUID on iOS. */
  deviceId: string;
  /** Empty if the device advertises none. */
  name: string;
  serviceUuids: string[];
  /** Starts with the two bytes of the company identifier. */
  manufacturerData: Uint8Array;
}

/** Expands a 16-bit UUID with the Bluetooth base UUID. */
export function expandUuid(uuid: string): string {
  return uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid;
}

export function defineCharacteristic(
  serviceUuid: string,
  uuid: string,
): Characteristic {
  return {serviceUuid: expandUuid(serviceUuid), uuid: expandUuid(uuid)};
}

export function advertisesService(
  {serviceUuids}: Advertisement,
  serviceUuid: string,
): boolean {
  return serviceUuids.includes(expandUuid(serviceUuid));
}
