import lowerFirst from 'lodash/lowerFirst';
import type {Announcement} from '../domain/guidance/advanceGuidance';
import type {WayBack} from '../domain/guidance/wayBack';
import type {UnitSystem} from '../domain/units';
import {formatCue} from './formatCue';
import {formatDecimal} from './formatNumber';
import {getUnitLabel, getUnitSize} from './formatQuantity';
import {formatSpokenDistance} from './formatSpeech';
import {i18n} from './i18n';

/** From this many meters or feet, a distance is given in kilometers or miles. */
const MAX_SHORT_DISTANCE = 1000;
const DISPLAY_STEP = 10;
const SPOKEN_STEP = 50;
const DIRECTIONS = ['ahead', 'right', 'behind', 'left'] as const;

/** Returns a multiple of `step` in meters or feet. */
function roundShortDistance(
  distanceM: number,
  units: UnitSystem,
  step: number,
): number {
  return (
    step * Math.round(distanceM / getUnitSize('shortDistance', units) / step)
  );
}

/** Rounds to what can be read at a glance: "180 m" or "6.2 km". */
export function formatDistanceFigure(
  distanceM: number,
  units: UnitSystem,
): {text: string; unit: string} {
  const distance = roundShortDistance(distanceM, units, DISPLAY_STEP);
  if (distance < MAX_SHORT_DISTANCE) {
    return {text: String(distance), unit: getUnitLabel('shortDistance', units)};
  }
  return {
    text: formatDecimal(distanceM / getUnitSize('distance', units), 1),
    unit: getUnitLabel('distance', units),
  };
}

export function formatDistanceAhead(
  distanceM: number,
  units: UnitSystem,
): string {
  const {text, unit} = formatDistanceFigure(distanceM, units);
  return `${text} ${unit}`;
}

export function formatSpokenDistanceAhead(
  distanceM: number,
  units: UnitSystem,
): string {
  const displayed = roundShortDistance(distanceM, units, DISPLAY_STEP);
  const distance =
    displayed < 2 * SPOKEN_STEP
      ? displayed
      : roundShortDistance(distanceM, units, SPOKEN_STEP);
  return distance < MAX_SHORT_DISTANCE
    ? i18n.t(`guidance:speech.shortDistance.${units}`, {distance})
    : formatSpokenDistance(distanceM, units);
}

/** Returns a sentence such as "In 250 meters, turn left, then turn right." */
export function formatAnnouncement(
  {cue, followingCue, distanceM}: Announcement,
  units: UnitSystem,
): string {
  const instruction = followingCue
    ? i18n.t('guidance:speech.then', {
        instruction: formatCue(cue),
        nextInstruction: lowerFirst(formatCue(followingCue)),
      })
    : formatCue(cue);
  const sentence =
    distanceM === undefined
      ? instruction
      : i18n.t('guidance:speech.inDistance', {
          distance: formatSpokenDistanceAhead(distanceM, units),
          instruction: lowerFirst(instruction),
        });
  return `${sentence}.`;
}

/** Returns a phrase such as "to your left". */
export function formatRelativeDirection({relativeBearingDeg}: WayBack): string {
  const direction =
    relativeBearingDeg === undefined
      ? 'unknown'
      : DIRECTIONS[
          Math.round((relativeBearingDeg + 360) / 90) % DIRECTIONS.length
        ];
  return i18n.t(`guidance:directions.${direction}`);
}

export function formatSpokenWayBack(
  wayBack: WayBack,
  units: UnitSystem,
): string {
  return i18n.t('guidance:speech.wayBack', {
    distance: formatSpokenDistanceAhead(wayBack.distanceM, units),
    direction: formatRelativeDirection(wayBack),
  });
}
