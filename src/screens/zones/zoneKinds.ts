import {getHrZones, getPowerZones} from '../../domain/profile';

export const ZONE_KINDS = {
  hr: {
    field: 'hrZones',
    quantity: 'heartRate',
    range: {min: 30, max: 230},
    getLowerBounds: getHrZones,
  },
  power: {
    field: 'powerZones',
    quantity: 'power',
    range: {min: 0, max: 2000},
    getLowerBounds: getPowerZones,
  },
} as const;
