import type {Activity} from '../activity/activity';
import type {Profile} from '../profile';
import {deriveHrZones, derivePowerZones, type ZoneKind} from '../zones';
import {resolveAthlete} from './activityLoad';

// Typical of a recreational rider.
const ASSUMED_FTP_W_PER_KG = 2.5;
const ASSUMED_MAX_HR = 185;

interface ActivityZones {
  lowerBounds: number[];
  /** The FTP or maximum heart rate that is assumed until the user sets one. */
  assumedThreshold?: number;
}

export function getActivityZones(
  kind: ZoneKind,
  activity: Activity,
  profile: Profile,
): ActivityZones {
  const {hrZones, powerZones, weightKg} = resolveAthlete(activity, profile);
  const lowerBounds = kind === 'hr' ? hrZones : powerZones;
  if (lowerBounds) {
    return {lowerBounds};
  }
  const ftpW = Math.round(ASSUMED_FTP_W_PER_KG * weightKg);
  return kind === 'hr'
    ? {
        lowerBounds: deriveHrZones(ASSUMED_MAX_HR),
        assumedThreshold: ASSUMED_MAX_HR,
      }
    : {lowerBounds: derivePowerZones(ftpW), assumedThreshold: ftpW};
}
