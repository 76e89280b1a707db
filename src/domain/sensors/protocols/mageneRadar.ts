import {decodeAntRadarPage} from '../antRadarPage';
import {hasPrefix} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Measurement, Packet, Protocol} from '../protocol';

const UUID_SUFFIX = '-0a4d-11e9-ab14-d663bd873d93';
const SERVICE_UUID = `8ce5cc01${UUID_SUFFIX}`;
const PAGE_PREFIX = [0x57, 0x09, 0x00];
const PAGE_LIFETIME_MS = 2000;

function readMeasurement(
  {bytes, timeMs}: Packet,
  previous?: Measurement,
): Measurement | undefined {
  const page = bytes.subarray(PAGE_PREFIX.length);
  const targets = hasPrefix(bytes, PAGE_PREFIX) && decodeAntRadarPage(page);
  if (!targets) {
    return undefined;
  }
  const header = page[0];
  const otherFrames = (previous?.radarFrames ?? []).filter(
    frame =>
      frame.header !== header && timeMs - frame.timeMs < PAGE_LIFETIME_MS,
  );
  const radarFrames = [...otherFrames, {header, timeMs, targets}];
  return {
    values: {radarTargets: radarFrames.flatMap(frame => frame.targets)},
    radarFrames,
  };
}

/** Magene's other sensors have the same service, so only a valid page proves a radar. */
export const MAGENE_RADAR: Protocol = {
  id: 'mageneRadar',
  identifyType: advertisement =>
    advertisesService(advertisement, SERVICE_UUID) && 'radar',
  characteristic: defineCharacteristic(SERVICE_UUID, `8ce5cc02${UUID_SUFFIX}`),
  requiredType: 'radar',
  startCommand: Uint8Array.of(0x57, 0x09, 0x01),
  readMeasurement,
};
