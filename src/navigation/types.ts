import type {
  CompositeScreenProps,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Segment} from '../../contract/segments';
import type {CalendarDate} from '../domain/calendarDate';
import type {EditableRoute} from '../domain/routes/routePlan';
import type {Workout} from '../domain/workouts/workout';

export type HomeStackParams = {
  Home: undefined;
};

export type RoutesStackParams = {
  Routes: undefined;
};

export type TrainingStackParams = {
  Training: undefined;
  WorkoutPicker: {date: CalendarDate};
  Plans: undefined;
  PlanDetail: {planId: string};
};

export type HistoryStackParams = {
  History: undefined;
  Trends: undefined;
};

export type SettingsStackParams = {
  Settings: undefined;
  Account: undefined;
  Backup: undefined;
  Subscription: undefined;
  Profile: undefined;
  Zones: undefined;
  ZoneEditor: {kind: 'hr' | 'power'};
  Bikes: undefined;
  BikeEditor: {bikeId?: string};
  OfflineMaps: undefined;
  OfflineAreaPicker: undefined;
  RecordingSettings: undefined;
  Voice: undefined;
};

export type TabParams = {
  HomeTab: NavigatorScreenParams<HomeStackParams> | undefined;
  RoutesTab: NavigatorScreenParams<RoutesStackParams> | undefined;
  TrainingTab: NavigatorScreenParams<TrainingStackParams> | undefined;
  HistoryTab: NavigatorScreenParams<HistoryStackParams> | undefined;
  SettingsTab: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** Holds the screens that open from more than one tab or during a recording. */
export type RootStackParams = {
  Onboarding: {step: 'permissions'} | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Recording: undefined;
  SaveActivity: undefined;
  Sensors: undefined;
  SensorDetail: {sensorId: string};
  LiveTracking: undefined;
  Privacy: undefined;
  PrivacyZoneEditor: {zoneId?: string};
  SignIn: undefined;
  SignInCode: {email: string};
  ConnectedServices: undefined;
  Thresholds: undefined;
  DataScreens: undefined;
  DataScreenEditor: {screenId?: string};
  RouteDetail: {routeId: string};
  RouteBuilder: EditableRoute | undefined;
  SegmentDetail: {segmentId: string};
  CreateSegment: {activityId: string; sport: Segment['sport']};
  LiveSegments: undefined;
  EditActivity: {activityId: string};
  TrimActivity: {activityId: string};
  ActivityDetail: {activityId: string};
  WorkoutDetail: {workoutId: string; planDayId?: number};
  WorkoutEditor: {workout: Workout; isNew: boolean};
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

/** The props of a screen in a tab's stack, which can also open root screens. */
export type TabScreenProps<
  Params extends ParamListBase,
  Name extends keyof Params & string,
> = CompositeScreenProps<
  NativeStackScreenProps<Params, Name>,
  NativeStackScreenProps<RootStackParams>
>;

export type SettingsScreenProps<Name extends keyof SettingsStackParams> =
  TabScreenProps<SettingsStackParams, Name>;

export type TrainingScreenProps<Name extends keyof TrainingStackParams> =
  TabScreenProps<TrainingStackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParams {}
  }
}
