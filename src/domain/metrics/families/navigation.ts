import {
  type GeoPoint,
  hasPosition,
  measureBearingDeg,
  measureDistanceM,
} from '../../geo/point';
import {findNextCue} from '../../guidance/course';
import {
  findActiveCue,
  getRemainingM,
  type Navigation,
} from '../../guidance/navigation';
import {OUTDOOR_SPORTS} from '../../sport';
import {divideValues, getPercentage} from '../arithmetic';
import {getSmoothedSpeedMs} from '../currentValues';
import {defineFamily} from '../metric';
import type {MetricContext} from '../metricContext';
import {estimateTimeToS, type RouteMetricDefinition} from '../routeMetrics';

const SPEED_WINDOW_S = 5;
/** At a lower speed the rider is standing, and has no time to a turn. */
const MIN_SPEED_MS = 0.5;

function estimateTimeLeftS(
  navigation: Navigation,
  context: MetricContext,
): number {
  return estimateTimeToS(navigation, context, navigation.route.distanceM);
}

function estimateTimeToTurnS(
  navigation: Navigation,
  {recording}: MetricContext,
): number | undefined {
  const speedMs = getSmoothedSpeedMs(recording, SPEED_WINDOW_S) ?? 0;
  return speedMs < MIN_SPEED_MS
    ? undefined
    : divideValues(findActiveCue(navigation)?.distanceM, speedMs);
}

/** The last cue is the arrival, which is no turn. */
function countRemainingTurns({route, progressM}: Navigation): number {
  const next = findNextCue(route, progressM);
  return next ? route.cues.length - 1 - next.cueIndex : 0;
}

function createFinishGetter(
  measure: (from: GeoPoint, to: GeoPoint) => number,
): RouteMetricDefinition['getValue'] {
  return ({route: {points}}, {recording: {sample}}) =>
    hasPosition(sample)
      ? measure(sample, points[points.length - 1])
      : undefined;
}

const DEFINITIONS: RouteMetricDefinition[] = [
  {key: 'routeDistanceLeft', quantity: 'distance', getValue: getRemainingM},
  {
    key: 'routeDistanceDone',
    quantity: 'distance',
    getValue: ({progressM}) => progressM,
  },
  {
    key: 'routeProgress',
    quantity: 'percent',
    getValue: ({route, progressM}) => getPercentage(progressM, route.distanceM),
  },
  {key: 'routeTimeLeft', quantity: 'duration', getValue: estimateTimeLeftS},
  {
    key: 'arrivalTime',
    quantity: 'timeOfDay',
    getValue: (navigation, context) =>
      context.timeMs + 1000 * estimateTimeLeftS(navigation, context),
  },
  {
    key: 'turnDistance',
    quantity: 'distance',
    sports: OUTDOOR_SPORTS,
    getValue: navigation => findActiveCue(navigation)?.distanceM,
  },
  {
    key: 'turnTime',
    quantity: 'duration',
    sports: OUTDOOR_SPORTS,
    getValue: estimateTimeToTurnS,
  },
  {
    key: 'turnsLeft',
    quantity: 'count',
    sports: OUTDOOR_SPORTS,
    getValue: countRemainingTurns,
  },
  {
    key: 'wayBackDistance',
    quantity: 'shortDistance',
    sports: OUTDOOR_SPORTS,
    getValue: ({wayBack}) => wayBack?.distanceM,
  },
  {
    key: 'finishDirectDistance',
    quantity: 'distance',
    sports: OUTDOOR_SPORTS,
    getValue: createFinishGetter(measureDistanceM),
  },
  {
    key: 'finishDirection',
    quantity: 'compassPoint',
    sports: OUTDOOR_SPORTS,
    getValue: createFinishGetter(measureBearingDeg),
  },
];

export const NAVIGATION_METRICS = defineFamily(
  {family: 'navigation'},
  DEFINITIONS.map(definition => ({
    ...definition,
    getValue: context =>
      context.navigation && definition.getValue(context.navigation, context),
  })),
);
