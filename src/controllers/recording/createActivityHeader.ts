import {v4 as createUuid} from 'uuid';
import {selectActiveBike} from '../../core/slices/bikes.slice';
import {selectReservedActivityId} from '../../core/slices/liveTracking.slice';
import {selectProfile} from '../../core/slices/profile.slice';
import type {ActivityHeader} from '../../domain/activity/activity';
import {createAthlete} from '../../domain/profile';
import {isCyclingSport, type Sport} from '../../domain/sport';
import type {ControllerContext} from '../controllerContext';

export function createActivityHeader(
  {device, store}: ControllerContext,
  sport: Sport,
): ActivityHeader {
  const state = store.getState();
  const timeMs = device.clock.getTimeMs();
  return {
    id: selectReservedActivityId(state) ?? createUuid(),
    sport,
    startedAt: new Date(timeMs).toISOString(),
    utcOffsetMin: device.clock.getUtcOffsetMin(),
    athlete: createAthlete(selectProfile(state), timeMs),
    bikeId: isCyclingSport(sport) ? selectActiveBike(state).id : undefined,
  };
}
