import moment from 'moment';
import {
  KILOGRAMS_PER_POUND,
  METERS_PER_FOOT,
  METERS_PER_KILOMETER,
  METERS_PER_MILE,
  PASCALS_PER_BAR,
  PASCALS_PER_PSI,
  type Quantity,
  SECONDS_PER_HOUR,
} from '../domain/units';
import type {en} from './en';
import {formatCompassPoint} from './formatCompassPoint';
import {formatDecimal, formatDuration, padTwoDigits} from './formatNumber';

export interface DisplayUnit {
  key: keyof typeof en.units;
  /** One display unit, in the quantity's stored unit. */
  size: number;
  /** The displayed value of a stored 0. */
  offset?: number;
}

interface QuantityFormat {
  formatNumber(displayValue: number): string;
  /** A tile sizes its figure for this text, so that the size stays constant. */
  widestText: string;
  unit?: DisplayUnit;
  /** Replaces `unit` in the imperial system. */
  imperialUnit?: DisplayUnit;
}

const DISTANCE_UNITS = {
  unit: {key: 'kilometer', size: METERS_PER_KILOMETER},
  imperialUnit: {key: 'mile', size: METERS_PER_MILE},
} as const;

function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

function formatTenths(value: number): string {
  return formatDecimal(value, 1);
}

function formatHundredths(value: number): string {
  return formatDecimal(value, 2);
}

/** Returns "h:mm". */
function formatHours(hours: number): string {
  const minuteCount = Math.round(hours * 60);
  return `${Math.floor(minuteCount / 60)}:${padTwoDigits(minuteCount % 60)}`;
}

function formatTimeGap(gapS: number): string {
  return (Math.round(gapS) < 0 ? '-' : '+') + formatDuration(Math.abs(gapS));
}

function createIntegerFormat(
  key: DisplayUnit['key'],
  widestText = '888',
): QuantityFormat {
  return {formatNumber: formatInteger, widestText, unit: {key, size: 1}};
}

const SHORT_LENGTH_FORMAT: QuantityFormat = {
  ...createIntegerFormat('meter', '8,888'),
  imperialUnit: {key: 'foot', size: METERS_PER_FOOT},
};

const SPEED_UNITS = {
  unit: {
    key: 'kilometersPerHour',
    size: METERS_PER_KILOMETER / SECONDS_PER_HOUR,
  },
  imperialUnit: {key: 'milesPerHour', size: METERS_PER_MILE / SECONDS_PER_HOUR},
} as const;

export const QUANTITY_FORMATS: Record<Quantity, QuantityFormat> = {
  angle: createIntegerFormat('degree'),
  cadence: createIntegerFormat('revolutionsPerMinute'),
  calories: createIntegerFormat('kilocalorie', '8,888'),
  compassPoint: {formatNumber: formatCompassPoint, widestText: 'NW'},
  coordinate: {
    formatNumber: value => formatDecimal(value, 4),
    widestText: '-888.8888',
  },
  count: {formatNumber: formatInteger, widestText: '888'},
  distance: {
    formatNumber: value => formatDecimal(value, value < 9.995 ? 2 : 1),
    widestText: '888.8',
    ...DISTANCE_UNITS,
  },
  duration: {formatNumber: formatDuration, widestText: '8:88:88'},
  elevation: SHORT_LENGTH_FORMAT,
  force: createIntegerFormat('newton', '8,888'),
  grade: {
    formatNumber: formatTenths,
    widestText: '-88.8',
    unit: {key: 'percent', size: 1},
  },
  heartRate: createIntegerFormat('beatsPerMinute'),
  mass: {
    formatNumber: formatTenths,
    widestText: '888.8',
    unit: {key: 'kilogram', size: 1},
    imperialUnit: {key: 'pound', size: KILOGRAMS_PER_POUND},
  },
  pace: {
    formatNumber: formatDuration,
    widestText: '88:88',
    unit: {key: 'perKilometer', size: 1 / METERS_PER_KILOMETER},
    imperialUnit: {key: 'perMile', size: 1 / METERS_PER_MILE},
  },
  percent: createIntegerFormat('percent'),
  power: createIntegerFormat('watt', '8,888'),
  powerPerMass: {
    formatNumber: formatHundredths,
    widestText: '88.88',
    unit: {key: 'wattsPerKilogram', size: 1},
  },
  pressure: {
    formatNumber: formatTenths,
    widestText: '888.8',
    unit: {key: 'bar', size: PASCALS_PER_BAR},
    imperialUnit: {key: 'psi', size: PASCALS_PER_PSI},
  },
  ratio: {formatNumber: formatHundredths, widestText: '8.88'},
  seconds: createIntegerFormat('second'),
  shortDistance: SHORT_LENGTH_FORMAT,
  shortDuration: {
    formatNumber: formatInteger,
    widestText: '88',
    unit: {key: 'minute', size: 60},
  },
  speed: {formatNumber: formatTenths, widestText: '88.8', ...SPEED_UNITS},
  stepRate: createIntegerFormat('stepsPerMinute'),
  strideLength: {...SHORT_LENGTH_FORMAT, formatNumber: formatHundredths},
  temperature: {
    ...createIntegerFormat('celsius'),
    imperialUnit: {key: 'fahrenheit', size: 5 / 9, offset: 32},
  },
  timeGap: {formatNumber: formatTimeGap, widestText: '+88:88'},
  timeOfDay: {
    formatNumber: timeMs => moment(timeMs).format('H:mm'),
    widestText: '88:88',
  },
  torque: {
    formatNumber: formatTenths,
    widestText: '888.8',
    unit: {key: 'newtonMeter', size: 1},
  },
  totalDistance: {
    formatNumber: formatInteger,
    widestText: '8,888',
    ...DISTANCE_UNITS,
  },
  totalDuration: {
    formatNumber: formatHours,
    widestText: '88:88',
    unit: {key: 'hour', size: SECONDS_PER_HOUR},
  },
  verticalSpeed: {
    formatNumber: formatInteger,
    widestText: '8,888',
    unit: {key: 'metersPerHour', size: 1 / SECONDS_PER_HOUR},
    imperialUnit: {
      key: 'feetPerHour',
      size: METERS_PER_FOOT / SECONDS_PER_HOUR,
    },
  },
  windSpeed: {formatNumber: formatInteger, widestText: '-88', ...SPEED_UNITS},
  work: {
    formatNumber: formatInteger,
    widestText: '8,888',
    unit: {key: 'kilojoule', size: 1000},
  },
  workReserve: {
    formatNumber: formatTenths,
    widestText: '-88.8',
    unit: {key: 'kilojoule', size: 1000},
  },
};
