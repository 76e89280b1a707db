import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import {
  FREE_DATA_SCREEN_COUNT,
  hasEntitlement,
} from '../../../contract/entitlements';
import type {DataScreen} from '../../domain/dataScreens/dataScreen';
import {DEFAULT_DATA_SCREENS} from '../../domain/dataScreens/defaultDataScreens';
import {
  resolveTiles,
  type TileConditions,
} from '../../domain/dataScreens/resolveTiles';
import {listTileSources} from '../../domain/dataScreens/tileSources';
import {hasProfile} from '../../domain/guidance/routeTerrain';
import type {RootState} from '../rootReducer';
import {selectDataScreens} from '../slices/dataScreens.slice';
import {selectSnapshot} from '../slices/live.slice';
import {selectSensors} from '../slices/sensors.slice';
import {selectTier} from '../slices/subscription.slice';
import {selectFollowedRoute} from './guidance';
import {selectCurrentSport} from './recording';

/** Shown when none of the user's screens applies to the sport. It is not stored. */
const FALLBACK_SCREEN: DataScreen = {
  ...DEFAULT_DATA_SCREENS[0],
  id: 'fallback',
  name: '',
  order: 0,
  sports: [],
};

/** Screens past this count stay stored after a downgrade, but are locked. */
export function selectMaxScreenCount(state: RootState): number {
  return hasEntitlement(selectTier(state), 'unlimitedDataScreens')
    ? Infinity
    : FREE_DATA_SCREEN_COUNT;
}

export function selectCanAddScreen(state: RootState): boolean {
  return selectDataScreens(state).length < selectMaxScreenCount(state);
}

/** The statistics change every second, but the result keeps its identity while it is equal. */
export const selectTileConditions = createSelector(
  [
    selectCurrentSport,
    selectSensors,
    (state: RootState) => selectSnapshot(state)?.recording.activityStatistics,
    selectFollowedRoute,
  ],
  (sport, sensors, statistics, route): TileConditions => ({
    sport,
    sources: listTileSources(sport, sensors, statistics),
    route: route && {hasProfile: hasProfile(route)},
  }),
  {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isEqual}},
);

/** Selects the unlocked screens that have tiles for the current sport. */
export const selectRecordingDataScreens = createSelector(
  [selectDataScreens, selectMaxScreenCount, selectTileConditions],
  (screens, maxScreenCount, conditions) => {
    const applicableScreens = screens
      .slice(0, maxScreenCount)
      .filter(
        ({sports, tiles}) =>
          sports.includes(conditions.sport) &&
          resolveTiles(tiles, conditions).length > 0,
      );
    return applicableScreens.length > 0 ? applicableScreens : [FALLBACK_SCREEN];
  },
);
