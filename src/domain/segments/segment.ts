import type {Segment} from '../../../contract/segments';
import type {ProfilePoint} from '../activity/grade';
import type {References} from './effort';

/** A cached segment with the efforts that the user races. */
export interface CachedSegment extends Segment, References {
  /** Increases with each segment that is added to the cache. */
  sequence: number;
}

type Elevations = Pick<Segment, 'distanceM' | 'elevationsM'>;

/** Empty for a segment without elevations. */
export function getSegmentProfile({
  distanceM,
  elevationsM,
}: Elevations): ProfilePoint[] {
  const spacingM = distanceM / (elevationsM.length - 1);
  return elevationsM.length < 2
    ? []
    : elevationsM.map((eleM, index) => ({distanceM: index * spacingM, eleM}));
}

/** Returns the elevation of the finish above the start. */
export function getElevationChangeM({
  elevationsM,
}: Elevations): number | undefined {
  return elevationsM.length < 2
    ? undefined
    : elevationsM[elevationsM.length - 1] - elevationsM[0];
}

export function getAverageGradePct(segment: Elevations): number | undefined {
  const changeM = getElevationChangeM(segment);
  return changeM && (100 * changeM) / segment.distanceM;
}
