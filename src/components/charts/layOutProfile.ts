import {scaleLinear} from 'd3-scale';
import clamp from 'lodash/clamp';
import times from 'lodash/times';
import {measureGradePct, type ProfilePoint} from '../../domain/activity/grade';
import type {PlanePoint, Size} from '../../domain/geo/projection';
import {interpolateElevationM} from '../../domain/routes/elevationProfile';
import {getGradeColor} from '../../theme/gradeColors';

export const MARKER_RADIUS = 6;
const MIN_BAND_WIDTH = 6;
/** Over a shorter distance, a grade is mostly noise. */
const MIN_BAND_LENGTH_M = 50;
const SAMPLES_PER_BAND = 3;
/** Keeps a flat route from looking like mountains. */
const MIN_ELEVATION_SPAN_M = 60;
/** The height of the area at its lowest point. */
const BASE_HEIGHT = 10;

export interface DistanceRange {
  startM: number;
  endM: number;
}

interface ProfileLayout {
  /** One SVG path for each grade color in use. */
  areas: {color: string; path: string}[];
  projectDistance(distanceM: number): PlanePoint;
}

function sampleProfile(
  profile: readonly ProfilePoint[],
  {startM, endM}: DistanceRange,
  width: number,
): ProfilePoint[] {
  const lengthM = endM - startM;
  const bandCount = Math.floor(
    clamp(lengthM / MIN_BAND_LENGTH_M, 1, width / MIN_BAND_WIDTH),
  );
  const intervalCount = bandCount * SAMPLES_PER_BAND;
  return times(intervalCount + 1, index => {
    const distanceM = startM + (lengthM * index) / intervalCount;
    return {distanceM, eleM: interpolateElevationM(profile, distanceM)};
  });
}

function createBandPath(outline: PlanePoint[], height: number): string {
  const vertices = outline.map(({x, y}) => `${x},${y.toFixed(1)}`);
  return `M${vertices.join('L')}V${height}H${outline[0].x}Z`;
}

/** Divides `range` into bands of equal length, each colored by its average grade. */
export function layOutProfile(
  profile: readonly ProfilePoint[],
  range: DistanceRange,
  {width, height}: Size,
): ProfileLayout {
  const samples = sampleProfile(profile, range, width);
  const elevationsM = samples.map(({eleM}) => eleM);
  const minEleM = Math.min(...elevationsM);
  const maxEleM = Math.max(...elevationsM, minEleM + MIN_ELEVATION_SPAN_M);
  const scaleX = scaleLinear([range.startM, range.endM], [0, width]);
  const scaleY = scaleLinear(
    [minEleM, maxEleM],
    [height - BASE_HEIGHT, MARKER_RADIUS],
  );

  function projectDistance(distanceM: number): PlanePoint {
    // Whole points leave no antialiased seam between two bands.
    const x = Math.round(clamp(scaleX(distanceM), 0, width));
    return {x, y: scaleY(interpolateElevationM(profile, scaleX.invert(x)))};
  }

  const pathsByColor = new Map<string, string>();
  for (
    let end = SAMPLES_PER_BAND;
    end < samples.length;
    end += SAMPLES_PER_BAND
  ) {
    const band = samples.slice(end - SAMPLES_PER_BAND, end + 1);
    const color = getGradeColor(measureGradePct(band[0], samples[end]));
    const outline = band.map(({distanceM}) => projectDistance(distanceM));
    const path = createBandPath(outline, height);
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + path);
  }
  return {
    areas: Array.from(pathsByColor, ([color, path]) => ({color, path})),
    projectDistance,
  };
}
