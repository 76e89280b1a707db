import type {Cue} from '../../../contract/geo';
import {getPathLengthM} from '../routes/routePath';
import {type Course, findNextCue} from './course';
import type {IndexedCourse} from './courseIndex';
import type {Guidance} from './guidance';
import type {GuidanceFix} from './guidanceFix';
import {REJOIN_DISTANCE_M, trackProgress} from './trackProgress';

/** A distance that is covered in `durationS`, but is at least `minM`. */
interface Lead {
  durationS: number;
  minM: number;
}

const ADVANCE_LEAD: Lead = {durationS: 30, minM: 100};
/** `minM` exceeds `REJOIN_DISTANCE_M`, so that the last turn of a detour is spoken. */
const FINAL_LEAD: Lead = {durationS: 6, minM: 35};
/** Within this there is no time for a separate advance announcement. */
const CLOSE_LEAD: Lead = {durationS: 12, minM: 50};
/** After a longer jump backward, the cues ahead are due again. */
const MAX_BACKWARD_JUMP_M = 300;

export interface Announcement {
  cue: Cue;
  /** Absent at the turn itself. */
  distanceM?: number;
  /** The next cue, if it follows closely. */
  followingCue?: Cue;
}

interface GuidanceUpdate {
  guidance: Guidance;
  announcement?: Announcement;
}

function getLeadM({durationS, minM}: Lead, speedMs: number): number {
  return Math.max(minM, durationS * speedMs);
}

function resetAnnouncements(previous: Guidance, guidance: Guidance): Guidance {
  if (previous.status === 'offRoute') {
    // At the junction where the rider rejoins, left and right refer to another approach.
    const untilM = guidance.progressM + REJOIN_DISTANCE_M;
    return {...guidance, preparedUntilM: untilM, announcedUntilM: untilM};
  }
  const isContinuous =
    previous.status === 'onRoute' &&
    previous.progressM - guidance.progressM <= MAX_BACKWARD_JUMP_M;
  return isContinuous
    ? guidance
    : {...guidance, preparedUntilM: undefined, announcedUntilM: undefined};
}

function announceNextCue(
  guidance: Guidance,
  course: Course,
  speedMs: number,
): GuidanceUpdate {
  const {progressM, preparedUntilM = -1, announcedUntilM = -1} = guidance;
  const next = findNextCue(course, progressM);
  if (next === undefined) {
    return {guidance};
  }
  const {cue, cueIndex, distanceM} = next;
  const cueM = course.distancesM[cue.index];
  const closeM = getLeadM(CLOSE_LEAD, speedMs);
  const secondCue = course.cues.at(cueIndex + 1);
  const followingCue =
    secondCue && course.distancesM[secondCue.index] - cueM <= closeM
      ? secondCue
      : undefined;

  const isFinalDue =
    cueM > announcedUntilM &&
    cue.turn !== 'arrive' &&
    distanceM <= getLeadM(FINAL_LEAD, speedMs);
  if (isFinalDue) {
    return {
      guidance: {...guidance, preparedUntilM: cueM, announcedUntilM: cueM},
      announcement: {cue, followingCue},
    };
  }
  const isAdvanceDue =
    cueM > preparedUntilM &&
    distanceM > closeM &&
    distanceM <= getLeadM(ADVANCE_LEAD, speedMs);
  if (isAdvanceDue) {
    return {
      guidance: {...guidance, preparedUntilM: cueM},
      announcement: {cue, followingCue, distanceM},
    };
  }
  return {guidance};
}

/** Advances by one fix, and returns the turn that is due to be spoken. */
export function advanceGuidance(
  previous: Guidance,
  course: IndexedCourse,
  fix: GuidanceFix,
): GuidanceUpdate {
  const guidance = trackProgress(previous, course, fix);
  if (guidance.status !== 'onRoute' || guidance.deviationStartT !== undefined) {
    return {guidance};
  }
  return announceNextCue(
    resetAnnouncements(previous, guidance),
    course,
    fix.speedMs,
  );
}

/** Advances an indoor ride, which has a distance but no position. */
export function advanceByDistance(
  guidance: Guidance,
  course: Course,
  distanceM: number,
): Guidance {
  const lengthM = getPathLengthM(course);
  const progressM = Math.min(guidance.progressM + distanceM, lengthM);
  return {status: progressM === lengthM ? 'arrived' : 'onRoute', progressM};
}
