import {decodeAntRadarPage} from '../antRadarPage';
import {defineCharacteristic} from '../gatt';
import type {Protocol} from '../protocol';

const UUID_SUFFIX = '-00b0-4240-ba50-05ca45bf8abc';
const NAME_PATTERN = /Gardia|R300L/i;
const SECOND_PAGE_OFFSET = 8;

/** Unrelated products use the same service, so only a valid page proves a radar. */
export const BRYTON_GARDIA: Protocol = {
  id: 'brytonGardia',
  identifyType: ({name}) => NAME_PATTERN.test(name) && 'radar',
  characteristic: defineCharacteristic(
    `f3641400${UUID_SUFFIX}`,
    `f3641401${UUID_SUFFIX}`,
  ),
  requiredType: 'radar',
  readMeasurement({bytes}) {
    const firstPage = decodeAntRadarPage(bytes);
    const secondPage = decodeAntRadarPage(bytes.subarray(SECOND_PAGE_OFFSET));
    return (
      firstPage && {values: {radarTargets: firstPage.concat(secondPage ?? [])}}
    );
  },
};
