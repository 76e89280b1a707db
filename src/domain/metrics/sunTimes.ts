import memoize from 'lodash/memoize';
import {getTimes, type SunTimeName} from 'suncalc';
import type {GeoPoint} from '../geo/point';
import type {MetricContext} from './metricContext';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

// 0.1° of longitude moves the times by 24 s, which is below the displayed minute.
const getSunTimes = memoize(
  ({lat, lon}: GeoPoint, timeMs: number, utcOffsetMin: number) =>
    getTimes(new Date(timeMs), lat, lon, 0, utcOffsetMin),
  ({lat, lon}, timeMs, utcOffsetMin) => {
    const day = Math.floor(
      (timeMs + utcOffsetMin * MS_PER_MINUTE) / MS_PER_DAY,
    );
    return `${lat.toFixed(1)} ${lon.toFixed(1)} ${day}`;
  },
);

/** Returns today's time of `event` at the last position. Absent during a polar day or night. */
export function getSunTimeMs(
  {activity, recording, timeMs}: MetricContext,
  event: SunTimeName,
): number | undefined {
  const fix = recording.odometer.recentFixes.at(-1);
  return (
    fix && getSunTimes(fix, timeMs, activity.utcOffsetMin)[event]?.getTime()
  );
}
