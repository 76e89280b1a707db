import type {Cue} from '../../contract/geo';
import {i18n} from './i18n';

function appendStreetName(action: string, streetName?: string): string {
  return streetName
    ? i18n.t('routes:ontoStreet', {action, streetName})
    : action;
}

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
  return appendStreetName(action, streetName);
}

/** Like `formatCue`, beside an icon that shows the roundabout: "Exit 2 onto Mill Lane". */
export function formatShortCue(cue: Cue): string {
  const {text, streetName, roundaboutExit: exitNumber} = cue;
  return exitNumber && !text
    ? appendStreetName(
        i18n.t('routes:shortRoundaboutExit', {exitNumber}),
        streetName,
      )
    : formatCue(cue);
}
