/** @import {LivePoint, ViewerUpdate} from '../../../contract/live' */

/**
 * @typedef {typeof UNIT_SYSTEMS.metric} Units
 * @typedef {{label: string, unit?: string, formatValue?(value: number): string}} FigureFormat
 * @typedef {FigureFormat & {key: Exclude<keyof LivePoint, 'status'>}} Figure
 */

export const MISSING_VALUE_TEXT = '--';
const MIN_PACE_SPEED_MS = 0.5;

const UNIT_SYSTEMS = {
  metric: {
    distance: 'km',
    distanceM: 1000,
    speed: 'km/h',
    height: 'm',
    heightM: 1,
  },
  imperial: {
    distance: 'mi',
    distanceM: 1609.344,
    speed: 'mph',
    height: 'ft',
    heightM: 0.3048,
  },
};

/** @param {number} value */
function formatInteger(value) {
  return Math.round(value).toLocaleString('en');
}

/** @param {number} durationS */
function formatDuration(durationS) {
  const totalS = Math.round(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = String(Math.floor(totalS / 60) % 60);
  const seconds = String(totalS % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** @type {(units: Units, isRun: boolean) => FigureFormat} */
function defineSpeedFigure(units, isRun) {
  return isRun
    ? {
        label: 'Pace',
        unit: `/${units.distance}`,
        formatValue: speedMs =>
          speedMs < MIN_PACE_SPEED_MS
            ? MISSING_VALUE_TEXT
            : formatDuration(units.distanceM / speedMs),
      }
    : {
        label: 'Speed',
        unit: units.speed,
        formatValue: speedMs => ((speedMs * 3600) / units.distanceM).toFixed(1),
      };
}

/**
 * Keyed by shared field. `key` names the value in a point.
 *
 * @type {(units: Units, isRun: boolean) => Record<string, Figure>}
 */
function defineFigures(units, isRun) {
  return {
    distance: {
      key: 'distanceM',
      label: 'Distance',
      unit: units.distance,
      formatValue: distanceM => (distanceM / units.distanceM).toFixed(2),
    },
    movingTime: {
      key: 'movingS',
      label: 'Moving time',
      formatValue: formatDuration,
    },
    speed: {key: 'speedMs', ...defineSpeedFigure(units, isRun)},
    ascent: {
      key: 'ascentM',
      label: 'Ascent',
      unit: units.height,
      formatValue: ascentM => formatInteger(ascentM / units.heightM),
    },
    heartRate: {key: 'hr', label: 'Heart rate', unit: 'bpm'},
    power: {key: 'powerW', label: 'Power', unit: 'W'},
    cadence: {key: 'cadence', label: 'Cadence', unit: isRun ? 'spm' : 'rpm'},
  };
}

/**
 * Before the start and after the finish, a missing value is omitted: none will arrive.
 *
 * @param {Pick<ViewerUpdate, 'fields' | 'latestPoint' | 'sport' | 'units'>} update
 * @returns {{label: string, value: string, unit: string}[]} In the rider's units.
 */
export function listFigures({fields, latestPoint, sport, units}) {
  const unitSystem = UNIT_SYSTEMS[units ?? 'metric'];
  const isInProgress = latestPoint && latestPoint.status !== 'finished';
  return Object.entries(defineFigures(unitSystem, sport === 'run'))
    .filter(([field]) => fields.some(sharedField => sharedField === field))
    .filter(([, {key}]) => isInProgress || latestPoint?.[key] !== undefined)
    .map(([, {key, label, unit = '', formatValue = formatInteger}]) => {
      const value = latestPoint?.[key];
      return {
        label,
        unit,
        value: value === undefined ? MISSING_VALUE_TEXT : formatValue(value),
      };
    });
}
