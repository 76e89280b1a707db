import type {Cue} from '../../contract/geo';
import {i18n} from './i18n';

/** Returns the instruction without a distance: "Turn left onto Mill Lane". */
export function formatCue({
  text,
  turn,
  streetName,
  roundaboutExit,
}: Cue): string {
  if (text) {
    return text;
  }
  const action = roundaboutExit
    ? i18n.t('routes:roundaboutExit', {exitNumber: roundaboutExit})
    : i18n.t(`routes:turns.${turn}`);
  return streetName
    ? i18n.t('routes:ontoStreet', {action, streetName})
    : action;
}
