import sortBy from 'lodash/sortBy';
import type {RiderModel} from '../estimatedPower';
import type {SensorReadings} from '../recording/readings';
import {solveSpeedMs} from '../recording/virtualSpeed';
import {CYCLING_SPORTS, type Sport, SPORTS} from '../sport';
import type {Sensor, SensorType} from './sensor';
import {type SensorValues, suppliesRole} from './sensorValues';

/** The roles for which the rider can choose between several sensors. */
export const SOURCE_ROLES = [
  'hr',
  'power',
  'cadence',
  'speed',
  'footpod',
  'shifting',
] as const;

export type SourceRole = (typeof SOURCE_ROLES)[number];
export type PreferredSourceIds = Partial<Record<SourceRole, string>>;

/** The current values of the sensor that supplies each role. */
export type Sources = Partial<Record<SourceRole, SensorValues>>;

export interface LiveSensor extends Sensor {
  values: SensorValues;
}

const SPORTS_BY_TYPE: Record<SensorType, readonly Sport[]> = {
  trainer: ['indoorRide'],
  hr: SPORTS,
  footpod: ['run'],
  power: CYCLING_SPORTS,
  speed: CYCLING_SPORTS,
  cadence: CYCLING_SPORTS,
  radar: ['ride'],
  shifting: CYCLING_SPORTS,
  tire: CYCLING_SPORTS,
  glasses: SPORTS,
};

export function appliesToSport(type: SensorType, sport: Sport): boolean {
  return SPORTS_BY_TYPE[type].includes(sport);
}

/**
 * Orders the sensors that have `role`: the rider's choice, then a dedicated sensor.
 * For speed a trainer precedes a wheel sensor, because the wheel may be off the bike.
 */
export function rankSources<T extends Sensor>(
  sensors: readonly T[],
  role: SourceRole,
  preferredIds: PreferredSourceIds,
): T[] {
  const defaultType = role === 'speed' ? 'trainer' : role;
  return sortBy(
    sensors.filter(({roles}) => roles.includes(role)),
    [({id}) => id !== preferredIds[role], ({type}) => type !== defaultType],
  );
}

/** While a sensor is silent, the next one in the ranking supplies its role. */
export function resolveSources(
  sensors: readonly LiveSensor[],
  preferredIds: PreferredSourceIds,
): Sources {
  const sources: Sources = {};
  for (const role of SOURCE_ROLES) {
    const suppliers = sensors.filter(({values}) => suppliesRole(values, role));
    sources[role] = rankSources(suppliers, role, preferredIds).at(0)?.values;
  }
  return sources;
}

export function createSensorReadings(
  {hr, power, cadence, speed, footpod}: Sources,
  sport: Sport,
  riderModel: RiderModel,
): SensorReadings {
  const powerW = power?.powerW;
  return {
    hr: hr?.hr,
    powerW,
    cadence:
      sport === 'run'
        ? footpod?.stepRate
        : cadence?.cadence && Math.round(cadence.cadence),
    wheelSpeedMs: speed?.wheelSpeedMs,
    wheelDistanceM: speed?.wheelDistanceM,
    trainerSpeedMs: speed?.trainerSpeedMs,
    footpodSpeedMs: footpod?.footpodSpeedMs,
    virtualSpeedMs:
      sport === 'indoorRide' && powerW !== undefined
        ? solveSpeedMs(riderModel, powerW)
        : undefined,
  };
}
