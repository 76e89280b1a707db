import type {Sport} from '../domain/sport';
import {UNIT_SYSTEMS, type UnitSystem} from '../domain/units';
import {i18n} from '../i18n/i18n';
import type {Option} from './selection';
import {SPORT_ICONS} from './sportIcons';

export function listSportOptions<Value extends Sport>(
  sports: readonly Value[],
): Option<Value>[] {
  return sports.map(value => ({
    value,
    label: getSportName(value),
    icon: SPORT_ICONS[value],
  }));
}

function getSportName(sport: Sport): string {
  return i18n.t(`sports.${sport}`);
}

export function listUnitOptions(): Option<UnitSystem>[] {
  return UNIT_SYSTEMS.map(value => ({
    value,
    label: i18n.t(`unitSystems.${value}`),
  }));
}
