import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import seedrandom from 'seedrandom';
import {BACKEND_FAULTS, PHONE_FAULTS} from '../support/faults';

const ROUND_COUNT = 3;
const MIN_FAULT_DURATION_S = 60;
const MAX_FAULT_DURATION_S = 600;
const MAX_INCIDENT_DURATION_S = 60;
const INCIDENT_COUNTS = {kill: 12, suspension: 6, stop: 12, car: 100};

/**
 * Returns events in the order of `timeS`. Faults of the phone follow each other,
 * as do those of the backend; the two series and the incidents overlap freely.
 */
export function createFaultSchedule(seed: string, durationS: number) {
  const generateRandom = seedrandom(seed);
  const generateInteger = (min: number, max: number) =>
    Math.floor(min + generateRandom() * (max - min));

  function scheduleFaults(faults: object) {
    const faultNames = range(ROUND_COUNT).flatMap(() =>
      sortBy(Object.keys(faults), () => generateRandom()),
    );
    const slotS = durationS / faultNames.length;
    return faultNames.flatMap((faultName, index) => {
      const lastStartS = (index + 1) * slotS - MAX_FAULT_DURATION_S;
      const startS = generateInteger(index * slotS, lastStartS);
      const endS =
        startS + generateInteger(MIN_FAULT_DURATION_S, MAX_FAULT_DURATION_S);
      return [
        {type: 'fault', timeS: startS, faultName, isActive: true},
        {type: 'fault', timeS: endS, faultName, isActive: false},
      ];
    });
  }

  const incidents = Object.entries(INCIDENT_COUNTS).flatMap(([type, count]) =>
    range(count).map(() => ({
      type,
      timeS: generateInteger(0, durationS),
      durationS: generateInteger(0, MAX_INCIDENT_DURATION_S),
    })),
  );
  return sortBy(
    [
      ...scheduleFaults(PHONE_FAULTS),
      ...scheduleFaults(BACKEND_FAULTS),
      ...incidents,
    ],
    'timeS',
  );
}
