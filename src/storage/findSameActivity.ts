import {isSameActivity, type TimeSpan} from '../domain/activity/isSameActivity';
import type {ActivityRepository} from './activityRepository';

/** Activities rarely overlap, so only the last few that start before a span ends can match it. */
const CANDIDATE_COUNT = 10;

/** Returns the id of a saved activity that was recorded during `span`. */
export async function findSameActivity(
  activities: ActivityRepository,
  span: TimeSpan,
  ignoredIds: ReadonlySet<unknown> = new Set(),
): Promise<string | undefined> {
  const startMs = Date.parse(span.startedAt);
  const endedAt = new Date(startMs + span.elapsedS * 1000).toISOString();
  const candidates = await activities.listActivities(
    {startedAt: endedAt, id: ''},
    CANDIDATE_COUNT,
  );
  for (const {id, startedAt, elapsedS} of candidates) {
    const isOverlapping = Date.parse(startedAt) + elapsedS * 1000 > startMs;
    if (isOverlapping && !ignoredIds.has(id)) {
      const pauses = await activities.listPauses(id);
      if (isSameActivity(span, {startedAt, elapsedS, pauses})) {
        return id;
      }
    }
  }
  return undefined;
}
