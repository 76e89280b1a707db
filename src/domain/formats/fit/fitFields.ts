import {strFromU8, strToU8} from 'fflate';
import type {Sample, Summary} from '../../activity/activity';
import type {Sport} from '../../sport';
import {convertToFileCadence} from '../activity/fileActivity';

const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;
/** A field has at most 255 bytes, including the terminator. */
const MAX_STRING_BYTE_COUNT = 254;
/** The smallest step that each kind of field can store. */
const RESOLUTIONS = {distanceM: 0.01, altitudeM: 0.2, speedMs: 0.001};

/** The writer's types reject an index signature, so only the common field is declared. */
interface Fields {
  timestamp: number;
}

/** The writer truncates, so half a step is added to round instead. */
function roundValue(value?: number, resolution = 1): number | undefined {
  return value && value + resolution / 2;
}

function convertToSemicircles(degrees?: number): number | undefined {
  return degrees && Math.round(degrees * SEMICIRCLES_PER_DEGREE);
}

/** The writer stores one byte per character and adds no terminator. */
export function encodeString(text: string): string {
  const bytes = strToU8(text);
  return bytes.length > MAX_STRING_BYTE_COUNT
    ? encodeString(Array.from(text).slice(0, -1).join(''))
    : `${strFromU8(bytes, true)}\0`;
}

/** Leaves out estimated power, which a reader would take for a measurement. */
export function createRecordFields(
  sample: Sample,
  sport: Sport,
  timestamp: number,
): Fields {
  const cadence = convertToFileCadence(sample.cadence, sport);
  const fields = {
    timestamp,
    position_lat: convertToSemicircles(sample.lat),
    position_long: convertToSemicircles(sample.lon),
    distance: roundValue(sample.distanceM, RESOLUTIONS.distanceM),
    altitude: roundValue(sample.ele, RESOLUTIONS.altitudeM),
    speed: roundValue(sample.speedMs, RESOLUTIONS.speedMs),
    heart_rate: sample.hr,
    power: sample.powerW,
    cadence,
    fractional_cadence: sport === 'run' ? cadence && cadence % 1 : undefined,
  };
  return fields;
}

/** Returns the fields that a lap and a session have in common. */
export function createSummaryFields(
  summary: Summary,
  sport: Sport,
  {startTime, endTime}: {startTime: number; endTime: number},
): Fields {
  const fields = {
    timestamp: endTime,
    start_time: startTime,
    total_elapsed_time: endTime - startTime,
    total_timer_time: summary.movingS,
    total_distance: roundValue(summary.distanceM, RESOLUTIONS.distanceM),
    total_calories: summary.calories,
    total_ascent: roundValue(summary.ascentM),
    total_descent: roundValue(summary.descentM),
    avg_speed: roundValue(summary.avgSpeedMs, RESOLUTIONS.speedMs),
    max_speed: roundValue(summary.maxSpeedMs, RESOLUTIONS.speedMs),
    avg_heart_rate: roundValue(summary.avgHr),
    max_heart_rate: summary.maxHr,
    avg_cadence: roundValue(convertToFileCadence(summary.avgCadence, sport)),
    max_cadence: roundValue(convertToFileCadence(summary.maxCadence, sport)),
    avg_power: roundValue(summary.avgPowerW),
    max_power: summary.maxPowerW,
    normalized_power: roundValue(summary.weightedPowerW),
  };
  return fields;
}
