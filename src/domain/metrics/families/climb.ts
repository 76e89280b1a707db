import type {Navigation} from '../../guidance/navigation';
import {
  countCompletedClimbs,
  findCurrentClimb,
  findNextClimb,
  hasProfile,
  measureAscentM,
  measureAvgGradePct,
  measureRiseM,
  measureRouteGradePct,
} from '../../guidance/routeTerrain';
import type {Climb} from '../../routes/climbs';
import {getPercentage} from '../arithmetic';
import {defineFamily, type MetricDefinition} from '../metric';
import type {MetricContext} from '../metricContext';
import {estimateTimeToS, type RouteMetricDefinition} from '../routeMetrics';

const GRADE_AHEAD_LENGTH_M = 500;

interface ClimbDefinition extends Omit<MetricDefinition, 'getValue'> {
  getValue(
    climb: Climb,
    navigation: Navigation,
    context: MetricContext,
  ): number | undefined;
}

function defineForClimb(
  findClimb: (navigation: Navigation) => Climb | undefined,
  definitions: ClimbDefinition[],
): RouteMetricDefinition[] {
  return definitions.map(definition => ({
    ...definition,
    getValue: (navigation, context) => {
      const climb = findClimb(navigation);
      return climb && definition.getValue(climb, navigation, context);
    },
  }));
}

function measureAscentLeftM(navigation: Navigation): number {
  return measureAscentM(navigation, navigation.route.distanceM);
}

function measureDescentLeftM(navigation: Navigation): number {
  const riseM = measureRiseM(navigation, navigation.route.distanceM);
  return Math.max(0, measureAscentLeftM(navigation) - riseM);
}

const ROUTE_DEFINITIONS: RouteMetricDefinition[] = [
  {
    key: 'climbProfile',
    quantity: 'elevation',
    graphic: 'profile',
    getValue: measureAscentLeftM,
  },
  {
    key: 'profileAhead',
    quantity: 'elevation',
    graphic: 'profile',
    getValue: measureAscentLeftM,
  },
  {key: 'routeAscentLeft', quantity: 'elevation', getValue: measureAscentLeftM},
  {
    key: 'routeDescentLeft',
    quantity: 'elevation',
    getValue: measureDescentLeftM,
  },
  {key: 'routeGrade', quantity: 'grade', getValue: measureRouteGradePct},
  {
    key: 'gradeAhead',
    quantity: 'grade',
    getValue: navigation =>
      measureAvgGradePct(
        navigation,
        navigation.progressM + GRADE_AHEAD_LENGTH_M,
      ),
  },
  {
    key: 'climbsLeft',
    quantity: 'count',
    getValue: navigation =>
      navigation.route.climbs.length - countCompletedClimbs(navigation),
  },
];

const CURRENT_CLIMB_DEFINITIONS = defineForClimb(findCurrentClimb, [
  {
    key: 'climbDistanceLeft',
    quantity: 'distance',
    getValue: ({endM}, {progressM}) => endM - progressM,
  },
  {
    key: 'climbAscentLeft',
    quantity: 'elevation',
    getValue: ({endM}, navigation) => measureAscentM(navigation, endM),
  },
  {
    key: 'climbGradeLeft',
    quantity: 'grade',
    getValue: ({endM}, navigation) => measureAvgGradePct(navigation, endM),
  },
  {
    key: 'climbTimeLeft',
    quantity: 'duration',
    getValue: ({endM}, navigation, context) =>
      estimateTimeToS(navigation, context, endM),
  },
  {
    key: 'climbProgress',
    quantity: 'percent',
    getValue: ({startM, endM}, {progressM}) =>
      getPercentage(progressM - startM, endM - startM),
  },
  {
    key: 'climbTopElevation',
    quantity: 'elevation',
    getValue: ({topEleM}) => topEleM,
  },
]);

const NEXT_CLIMB_DEFINITIONS = defineForClimb(findNextClimb, [
  {
    key: 'nextClimbDistance',
    quantity: 'distance',
    getValue: ({startM}, {progressM}) => startM - progressM,
  },
  {
    key: 'nextClimbLength',
    quantity: 'distance',
    getValue: ({startM, endM}) => endM - startM,
  },
  {key: 'nextClimbAscent', quantity: 'elevation', getValue: ({gainM}) => gainM},
  {
    key: 'nextClimbGrade',
    quantity: 'grade',
    getValue: ({avgGradePct}) => avgGradePct,
  },
]);

export const CLIMB_METRICS = defineFamily(
  {family: 'climb'},
  [
    ...ROUTE_DEFINITIONS,
    ...CURRENT_CLIMB_DEFINITIONS,
    ...NEXT_CLIMB_DEFINITIONS,
  ].map(definition => ({
    ...definition,
    getValue: context =>
      context.navigation && hasProfile(context.navigation.route)
        ? definition.getValue(context.navigation, context)
        : undefined,
  })),
);
