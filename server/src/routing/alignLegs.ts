import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type {Cue, Turn} from '../../../contract/geo';
import {decodeLine} from '../region/geometry';
import {convertManeuvers, createCue} from './cues';
import {Track} from './track';
import {type Leg, SHAPE_PRECISION} from './valhalla';

/** Noise can make the matched path enter a side street, so the track itself must turn this much. */
const MIN_TURNS_DEG: Partial<Record<Turn, number>> = {
  left: 20,
  right: 20,
  sharpLeft: 45,
  sharpRight: 45,
  uTurn: 140,
};
/** How far from a leg's end the track can reverse. */
const REVERSAL_RADIUS_M = 100;

/** Part of a track that follows known ways. */
export interface Section {
  startIndex: number;
  endIndex: number;
  cues: Cue[];
}

/** Transfers a leg's cues to the points of `track` from `minIndex` on. */
function alignLeg(
  leg: Leg,
  track: Track,
  minIndex: number,
): Section | undefined {
  const shape = new Track(decodeLine(leg.shape, SHAPE_PRECISION));
  let anchor = {shapeIndex: 0, trackIndex: minIndex};
  const advanceAnchor = (shapeIndex: number): number | undefined => {
    const stepM =
      shape.distancesM[shapeIndex] - shape.distancesM[anchor.shapeIndex];
    const trackIndex = track.locatePosition(
      shape.line[shapeIndex],
      anchor.trackIndex,
      track.distancesM[anchor.trackIndex] + stepM,
    );
    anchor = trackIndex === undefined ? anchor : {shapeIndex, trackIndex};
    return trackIndex;
  };
  const startIndex = advanceAnchor(0);
  if (startIndex === undefined) {
    return undefined;
  }
  const cues = convertManeuvers(leg.maneuvers).flatMap(cue => {
    const index = advanceAnchor(cue.index);
    return index === undefined ? [] : {...cue, index};
  });
  advanceAnchor(shape.line.length - 1);
  return {startIndex, endIndex: anchor.trackIndex, cues};
}

/** Valhalla ends a leg, without a maneuver, where the track reverses between two junctions. */
function proposeReversal(track: Track, endIndex: number): Cue {
  const nearIndexes = range(track.line.length).filter(
    index =>
      Math.abs(track.distancesM[index] - track.distancesM[endIndex]) <=
      REVERSAL_RADIUS_M,
  );
  const index =
    maxBy(nearIndexes, nearIndex => track.measureTurnDeg(nearIndex)) ??
    endIndex;
  return createCue({index, turn: 'uTurn'});
}

/** Returns the sections of `track` that `legs` follow, with the cues that its geometry confirms. */
export function alignLegs(legs: Leg[], track: Track): Section[] {
  const sections: Section[] = [];
  for (const leg of legs) {
    const section = alignLeg(leg, track, sections.at(-1)?.endIndex ?? 0);
    if (section) {
      const reversals =
        leg === legs.at(-1) ? [] : [proposeReversal(track, section.endIndex)];
      const cues = sortBy(
        [...section.cues, ...reversals],
        cue => cue.index,
      ).filter(
        ({index, turn}) =>
          track.measureTurnDeg(index) >= (MIN_TURNS_DEG[turn] ?? 0),
      );
      sections.push({...section, cues});
    }
  }
  return sections;
}
