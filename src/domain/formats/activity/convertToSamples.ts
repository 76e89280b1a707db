import compact from 'lodash/compact';
import mean from 'lodash/mean';
import type {Sample} from '../../activity/activity';
import {type GeoPoint, hasPosition, measureDistanceM} from '../../geo/point';
import {isOutdoorSport, type Sport} from '../../sport';
import {scaleProgress, type Task, visitItems} from '../../task';
import type {TimelineRecord} from './createTimeline';
import {deriveSpeedsMs} from './deriveSpeedsMs';
import {STEPS_PER_STRIDE} from './fileActivity';

const MAX_SPEED_MS = 60;
/** A higher average is already in steps per minute. */
const MAX_STRIDES_PER_MINUTE = 130;

/** Values outside these ranges mark missing data. */
const READING_RANGES = {
  ele: {min: -499, max: 9000},
  eleAccuracyM: {min: 0, max: 10_000},
  speedMs: {min: 0, max: MAX_SPEED_MS},
  hr: {min: 1, max: 254},
  powerW: {min: 0, max: 5000},
  cadence: {min: 0, max: 254},
};

type TimedPoint = TimelineRecord & GeoPoint;

function getReading(
  record: TimelineRecord,
  field: keyof typeof READING_RANGES,
): number | undefined {
  const value = record[field];
  const {min, max} = READING_RANGES[field];
  return value !== undefined && value >= min && value <= max
    ? value
    : undefined;
}

function* listStatedDistancesM(records: TimelineRecord[]): Task<number[]> {
  const {t = 0, distanceM: firstM = 0} =
    records.find(({distanceM}) => distanceM !== undefined) ?? {};
  const distancesM: number[] = [];
  let totalM = 0;
  // A cropped file, or a later leg of a multisport file, does not start at 0.
  let previousM = firstM > (t + 1) * MAX_SPEED_MS ? firstM : 0;
  yield* visitItems(records, record => {
    const distanceM = record.distanceM || previousM;
    totalM += Math.max(0, distanceM - previousM);
    previousM = distanceM;
    distancesM.push(totalM);
  });
  return distancesM;
}

/** A jump of the receiver counts as 0. */
function measureStepM(start: TimedPoint, end: TimedPoint): number {
  const distanceM = measureDistanceM(start, end);
  return distanceM <= MAX_SPEED_MS * (end.t - start.t) ? distanceM : 0;
}

function* listMeasuredDistancesM(records: TimelineRecord[]): Task<number[]> {
  const distancesM: number[] = [];
  let totalM = 0;
  let previousPoint: TimedPoint | undefined;
  yield* visitItems(records, record => {
    if (record.pauseTrigger === 'manual') {
      previousPoint = undefined;
    }
    if (hasPosition(record)) {
      totalM += measureStepM(previousPoint ?? record, record);
      previousPoint = record;
    }
    distancesM.push(totalM);
  });
  return distancesM;
}

/** Returns the cumulative distance at each record, scaled to end at `totalDistanceM` if the file states one. */
export function* listDistancesM(
  records: TimelineRecord[],
  totalDistanceM?: number,
): Task<number[]> {
  const distancesM = yield* records.some(({distanceM}) => distanceM)
    ? listStatedDistancesM(records)
    : listMeasuredDistancesM(records);
  const lastM = distancesM[distancesM.length - 1];
  if (totalDistanceM === undefined) {
    return distancesM;
  }
  return distancesM.map((distanceM, index) =>
    lastM > 0
      ? distanceM * (totalDistanceM / lastM)
      : (totalDistanceM * (index + 1)) / records.length,
  );
}

function getCadenceFactor(records: TimelineRecord[], sport: Sport): number {
  if (sport !== 'run') {
    return 1;
  }
  const cadences = compact(records.map(({cadence}) => cadence));
  return mean(cadences) < MAX_STRIDES_PER_MINUTE ? STEPS_PER_STRIDE : 1;
}

/** Drops the positions of an indoor ride, which lie in a virtual world. */
export function* convertToSamples(
  records: TimelineRecord[],
  distancesM: number[],
  sport: Sport,
): Task<Sample[]> {
  const cadenceFactor = getCadenceFactor(records, sport);
  const isSpeedDerived =
    !records.some(({speedMs}) => speedMs) && distancesM.at(-1) !== 0;
  const speedsMs = isSpeedDerived
    ? yield* scaleProgress(deriveSpeedsMs(records, distancesM, sport), 0, 0.2)
    : undefined;
  const isOutdoor = isOutdoorSport(sport);
  // Some head units write 0 W throughout a ride without a power meter.
  const hasPower = records.some(({powerW}) => powerW);
  const samples: Sample[] = [];
  const conversion = visitItems(records, record => {
    const index = samples.length;
    const position = isOutdoor && hasPosition(record) ? record : undefined;
    const hr = getReading(record, 'hr');
    const powerW = hasPower ? getReading(record, 'powerW') : undefined;
    const cadence = getReading(record, 'cadence');
    samples.push({
      t: record.t,
      distanceM: distancesM[index],
      lat: position?.lat,
      lon: position?.lon,
      ele: getReading(record, 'ele'),
      eleAccuracyM: getReading(record, 'eleAccuracyM'),
      speedMs: speedsMs ? speedsMs[index] : getReading(record, 'speedMs'),
      hr: hr && Math.round(hr),
      powerW: powerW && Math.round(powerW),
      cadence: cadence && Math.round(cadence * cadenceFactor),
    });
  });
  yield* scaleProgress(conversion, 0.2, 1);
  return samples;
}
