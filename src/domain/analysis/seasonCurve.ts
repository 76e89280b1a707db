import uniq from 'lodash/uniq';
import type {EffortKind, SeasonEffort} from './bestEfforts';

export interface CurvePoint {
  allTimeBest: SeasonEffort;
  /** Absent if no activity of the season was long enough. */
  seasonBest?: SeasonEffort;
}

/** `efforts` must ascend by `span`. */
export function listCurvePoints(
  efforts: readonly SeasonEffort[],
  kind: EffortKind,
  year: number,
): CurvePoint[] {
  const curveEfforts = efforts.filter(effort => effort.kind === kind);
  return uniq(curveEfforts.map(({span}) => span)).map(span => {
    const candidates = curveEfforts.filter(effort => effort.span === span);
    return {
      allTimeBest: candidates.reduce((best, effort) =>
        effort.value > best.value ? effort : best,
      ),
      seasonBest: candidates.find(effort => effort.year === year),
    };
  });
}
