import range from 'lodash/range';
import {readBits, readFields} from './bytes';
import type {RadarTarget} from './sensorValues';

const TARGET_PAGES = [0x30, 0x31];
const TARGETS_PER_PAGE = 4;
const DISTANCE_RESOLUTION_M = 3.125;
const SPEED_RESOLUTION_MS = 3.04;
const THREAT_LEVELS = {absent: 0, fast: 2};

const FIELDS = [
  {name: 'page', type: 'uint8'},
  {name: 'threatLevels', type: 'uint8'},
  {name: 'sides', type: 'uint8'},
  {name: 'distances', type: 'uint24'},
  {name: 'speeds', type: 'uint16'},
] as const;

/** Decodes the ANT+ page that Bryton and Magene radars carry over Bluetooth. */
export function decodeAntRadarPage(
  bytes: Uint8Array,
): RadarTarget[] | undefined {
  const fields = readFields(bytes, FIELDS);
  if (fields === undefined || !TARGET_PAGES.includes(fields.page)) {
    return undefined;
  }
  const {threatLevels, distances, speeds} = fields;
  return range(TARGETS_PER_PAGE).flatMap(index => {
    const threatLevel = readBits(threatLevels, 2 * index, 2);
    if (threatLevel === THREAT_LEVELS.absent) {
      return [];
    }
    return {
      distanceM: readBits(distances, 6 * index, 6) * DISTANCE_RESOLUTION_M,
      closingSpeedMs: readBits(speeds, 4 * index, 4) * SPEED_RESOLUTION_MS,
      isFast: threatLevel === THREAT_LEVELS.fast,
    };
  });
}
