import {measureGradePct, type ProfilePoint} from '../activity/grade';

const MIN_LENGTH_M = 500;
const MIN_GAIN_M = 30;
const MIN_GRADE_PCT = 3;
/** Gentler road neither starts nor extends a climb. */
const BASE_SLOPE = 0.02;
/** How far the road may fall behind `BASE_SLOPE` within a climb: 1 km of flat road. */
const MAX_SHORTFALL_M = 20;

export interface Climb {
  /** From the start of the route. */
  startM: number;
  endM: number;
  gainM: number;
  topEleM: number;
  avgGradePct: number;
}

function measureExcessGainM(from: ProfilePoint, to: ProfilePoint): number {
  return to.eleM - from.eleM - BASE_SLOPE * (to.distanceM - from.distanceM);
}

function createClimb(start: ProfilePoint, top: ProfilePoint): Climb {
  return {
    startM: start.distanceM,
    endM: top.distanceM,
    gainM: top.eleM - start.eleM,
    topEleM: top.eleM,
    avgGradePct: measureGradePct(start, top),
  };
}

function isSignificant({startM, endM, gainM, avgGradePct}: Climb): boolean {
  return (
    endM - startM >= MIN_LENGTH_M &&
    gainM >= MIN_GAIN_M &&
    avgGradePct >= MIN_GRADE_PCT
  );
}

export function findClimbs(profile: readonly ProfilePoint[]): Climb[] {
  const candidates: Climb[] = [];
  let start = profile[0];
  let top = start;
  profile.forEach((point, index) => {
    const excessGainM = measureExcessGainM(top, point);
    if (excessGainM > 0) {
      top = point;
    }
    const hasEnded =
      excessGainM < -MAX_SHORTFALL_M ||
      measureExcessGainM(start, point) <= 0 ||
      index === profile.length - 1;
    if (hasEnded) {
      if (top !== start) {
        candidates.push(createClimb(start, top));
      }
      start = point;
      top = point;
    }
  });
  return candidates.filter(isSignificant);
}
