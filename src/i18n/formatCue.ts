import type {Cue} from '../../contract/geo';
import {i18n} from './i18n';

/** Returns the instruction without a distance: "Turn left onto Mill Lane". */
export function formatCue({text, turn, roundaboutExit}: Cue): string {
  if (text !== '') {
    return text;
  }
  return roundaboutExit === undefined
    ? i18n.t(`routes:turns.${turn}`)
    : i18n.t('routes:roundaboutExit', {exitNumber: roundaboutExit});
}
