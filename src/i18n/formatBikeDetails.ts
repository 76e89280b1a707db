import type {Bike} from '../domain/bike';
import type {UnitSystem} from '../domain/units';
import {formatQuantity} from './formatQuantity';
import {i18n} from './i18n';
import {joinDetails} from './joinDetails';

export function formatBikeDetails(bike: Bike, units: UnitSystem): string {
  return joinDetails([
    formatQuantity('mass', bike.massKg, units),
    i18n.t(`settings:bikes.positions.${bike.position}`),
    i18n.t(`settings:bikes.surfaces.${bike.surface}`),
  ]);
}
