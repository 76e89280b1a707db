import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import {KMH_PER_MS} from '../../units';
import {hasBit, readBits} from '../bytes';
import {advertisesService, defineCharacteristic} from '../gatt';
import type {Measurement, Packet, Protocol} from '../protocol';
import type {RadarTarget} from '../sensorValues';

const UUID_SUFFIX = '-667b-11e3-949a-0800200c9a66';
const SERVICE_UUID = `6a4e3200${UUID_SUFFIX}`;
/** Garmin's advertised service, FE1F, is shared with its watches, so the name decides. */
const NAME_PATTERN = /^(RTL|RVR|RCT|Varia|RearVue)/;
const RECORD_SIZE = 3;
const VALID_TARGET_BIT = 7;
const UNKNOWN_DISTANCE = 0xff;
/** 1 km/h. Captures suggest about 14% less, so this errs toward earlier alerts. */
const SPEED_RESOLUTION_MS = 1 / KMH_PER_MS;
/** The RearVue 820 sends 0 or 1 in place of a speed. */
const MIN_SPEED_COUNT = 2;
const CONTINUATION_HEADER_STEP = 2;

function decodeTargets(records: Uint8Array): RadarTarget[] {
  return chunk(records, RECORD_SIZE)
    .filter(
      ([track, distanceM]) =>
        hasBit(track, VALID_TARGET_BIT) && distanceM !== UNKNOWN_DISTANCE,
    )
    .map(([track, distanceM, speedCount]) => ({
      // Bit 6 can change in the middle of a track.
      trackId: readBits(track, 0, 6),
      distanceM,
      closingSpeedMs:
        speedCount < MIN_SPEED_COUNT
          ? undefined
          : speedCount * SPEED_RESOLUTION_MS,
    }));
}

function readMeasurement(
  {bytes, timeMs}: Packet,
  previous?: Measurement,
): Measurement | undefined {
  if (bytes.length % RECORD_SIZE !== 1) {
    return undefined;
  }
  const header = bytes[0];
  const targets = decodeTargets(bytes.subarray(1));
  // A frame holds six targets; further ones follow in a second frame.
  const firstFrame = previous?.radarFrames?.find(
    frame => frame.header + CONTINUATION_HEADER_STEP === header,
  );
  const allTargets = [...(firstFrame?.targets ?? []), ...targets];
  return {
    values: {radarTargets: uniqBy(allTargets, ({trackId}) => trackId)},
    radarFrames: [{header, timeMs, targets}],
  };
}

export const GARMIN_VARIA: Protocol = {
  id: 'garminVaria',
  identifyType: advertisement =>
    (advertisesService(advertisement, SERVICE_UUID) ||
      NAME_PATTERN.test(advertisement.name)) &&
    'radar',
  characteristic: defineCharacteristic(SERVICE_UUID, `6a4e3203${UUID_SUFFIX}`),
  role: 'radar',
  readMeasurement,
};
