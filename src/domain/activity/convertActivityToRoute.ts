import {analyzeRoute, type RouteDraft} from '../routes/analyzeRoute';
import type {Sport} from '../sport';
import type {Task} from '../task';
import type {Sample} from './activity';
import {listTrackPoints} from './listTrackPoints';

export function* convertActivityToRoute(
  samples: readonly Sample[],
  sport: Sport,
  name: string,
): Task<RouteDraft> {
  return {
    ...(yield* analyzeRoute(listTrackPoints(samples))),
    name,
    source: 'activity',
    routingProfile: sport === 'run' ? 'foot' : 'road',
  };
}
