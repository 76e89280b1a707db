import type {ComponentType} from 'react';
import {ClimbTile} from '../guidance/ClimbTile';
import {ProfileAheadTile} from '../guidance/ProfileAheadTile';
import {WorkoutGraphTile} from '../training/interval/WorkoutGraphTile';
import {ChartTile} from './ChartTile';
import {GearsTile} from './GearsTile';
import {RiddenProfileTile} from './RiddenProfileTile';
import {WindTile} from './WindTile';
import {ZoneBarsTile} from './ZoneBarsTile';
import {MapTile} from './map/MapTile';
import type {TileProps} from './tileProps';

/**
 * The component of each catalog entry that has `graphic`, by metric key. The grid
 * positions, clips and locks it; `TilePanel` gives it the shared label row.
 */
export const GRAPHIC_TILES: Partial<Record<string, ComponentType<TileProps>>> =
  {
    speedChart: ChartTile,
    paceChart: ChartTile,
    heartRateChart: ChartTile,
    powerChart: ChartTile,
    estPowerChart: ChartTile,
    cadenceChart: ChartTile,
    stepRateChart: ChartTile,
    heartRateZoneBars: ZoneBarsTile,
    powerZoneBars: ZoneBarsTile,
    estPowerZoneBars: ZoneBarsTile,
    elevationProfile: RiddenProfileTile,
    climbProfile: ClimbTile,
    profileAhead: ProfileAheadTile,
    gearDiagram: GearsTile,
    windDial: WindTile,
    workoutGraph: WorkoutGraphTile,
    map: MapTile,
  };
