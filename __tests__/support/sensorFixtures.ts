import {pairSensor} from '../../dev/simulators/sensors/pairSensor';
import type {SensorName} from '../../dev/simulators/sensors/simulatedSensors';
import {
  launchPhone,
  type PhoneOptions,
  type SimulatedPhone,
} from '../../dev/simulators/simulatedPhone';
import type {Sport} from '../../src/domain/sport';

export function parseHex(hex: string) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

export function formatHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

/** Launches a phone with `names` paired, and starts recording if `sport` is given. */
export async function launchWithSensors(
  names: SensorName[],
  {sport, ...options}: PhoneOptions & {sport?: Sport} = {},
) {
  const phone = await launchPhone(options);
  for (const name of names) {
    await pairSensor(phone, name);
  }
  if (sport) {
    phone.runtime.recorder.startRecording(sport);
  }
  return phone;
}

export function getCurrentSample({runtime}: SimulatedPhone) {
  return runtime.recorder.getState().recording.sample;
}
