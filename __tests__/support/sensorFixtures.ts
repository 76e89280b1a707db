import {pairSensor} from '../../dev/simulators/sensors/pairSensor';
import type {SensorName} from '../../dev/simulators/sensors/simulatedSensors';
import {
  launchPhone,
  type PhoneOptions,
  type SimulatedPhone,
} from '../../dev/simulators/simulatedPhone';
import {
  appendMeasurement,
  EMPTY_MEASUREMENT_STREAM,
  readCurrentValues,
} from '../../src/domain/sensors/measurementStream';
import type {Packet, Protocol} from '../../src/domain/sensors/protocol';
import type {Sport} from '../../src/domain/sport';

export function parseHex(hex: string) {
  return Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

export function formatHex(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('hex');
}

/** Returns the sensor's values after each packet, or `undefined` for an ignored packet. */
export function decodePackets(protocol: Protocol, packets: Packet[]) {
  let stream = EMPTY_MEASUREMENT_STREAM;
  return packets.map(packet => {
    const measurement = protocol.readMeasurement(
      packet,
      stream.lastMeasurement,
    );
    if (measurement === undefined) {
      return undefined;
    }
    const conditions = {timeMs: packet.timeMs, wheelCircumferenceM: 2.105};
    stream = appendMeasurement(stream, measurement, conditions);
    return readCurrentValues(stream, conditions);
  });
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
