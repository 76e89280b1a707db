import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useState} from 'react';
import type {RootState} from '../core/rootReducer';
import {selectActiveRecording} from '../core/slices/recording.slice';
import {useRuntime} from '../hooks/useRuntime';
import {useSettings} from '../hooks/useSettings';
import {SignInCodeScreen} from '../screens/account/SignInCodeScreen';
import {SignInPrompt} from '../screens/account/SignInPrompt';
import {SignInScreen} from '../screens/account/SignInScreen';
import {DataScreensScreen} from '../screens/dataScreens/DataScreensScreen';
import {DataScreenEditorScreen} from '../screens/dataScreens/editor/DataScreenEditorScreen';
import {OpenedFileImporter} from '../screens/fileImport/OpenedFileImporter';
import {ActivityDetailScreen} from '../screens/history/ActivityDetailScreen';
import {EditActivityScreen} from '../screens/history/EditActivityScreen';
import {TrimActivityScreen} from '../screens/history/TrimActivityScreen';
import {LiveTrackingScreen} from '../screens/liveTracking/LiveTrackingScreen';
import {OnboardingScreen} from '../screens/onboarding/OnboardingScreen';
import {PrivacyScreen} from '../screens/privacy/PrivacyScreen';
import {PrivacyZoneEditorScreen} from '../screens/privacy/PrivacyZoneEditorScreen';
import {RecordingScreen} from '../screens/recording/RecordingScreen';
import {getRecordingRouteName} from '../screens/recording/getRecordingRouteName';
import {RouteBuilderScreen} from '../screens/routes/builder/RouteBuilderScreen';
import {RouteDetailScreen} from '../screens/routes/detail/RouteDetailScreen';
import {SaveActivityScreen} from '../screens/save/SaveActivityScreen';
import {CreateSegmentScreen} from '../screens/segments/create/CreateSegmentScreen';
import {SegmentDetailScreen} from '../screens/segments/detail/SegmentDetailScreen';
import {LiveSegmentsScreen} from '../screens/segments/live/LiveSegmentsScreen';
import {SensorsScreen} from '../screens/sensors/SensorsScreen';
import {SensorDetailScreen} from '../screens/sensors/detail/SensorDetailScreen';
import {ConnectedServicesScreen} from '../screens/services/ConnectedServicesScreen';
import {ServiceCallbackHandler} from '../screens/services/ServiceCallbackHandler';
import {WorkoutDetailScreen} from '../screens/training/detail/WorkoutDetailScreen';
import {WorkoutEditorScreen} from '../screens/training/editor/WorkoutEditorScreen';
import {UpgradeSheet} from '../screens/upgrade/UpgradeSheet';
import {ThresholdsScreen} from '../screens/zones/ThresholdsScreen';
import {useTheme} from '../theme/theme';
import {TabNavigator} from './TabNavigator';
import {renderScreenBoundary} from './renderScreenBoundary';
import {STACK_OPTIONS} from './stackOptions';
import type {RootStackParams} from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Opens on the activity in progress, if there is one, even before onboarding. */
function createInitialState(state: RootState): InitialState | undefined {
  const recording = selectActiveRecording(state);
  return (
    recording && {
      routes: [{name: 'Tabs'}, {name: getRecordingRouteName(recording)}],
    }
  );
}

export function RootNavigator(): ReactElement {
  const {store} = useRuntime();
  const {colors, isDark} = useTheme();
  const [{isOnboarded}] = useSettings();
  const [initialState] = useState(() => createInitialState(store.getState()));

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={renderScreenBoundary}>
        {isOnboarded || initialState ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="Recording"
              component={RecordingScreen}
              // The back gesture would compete with the swipe between data screens.
              options={{
                animation: 'slide_from_bottom',
                gestureEnabled: false,
                orientation: 'default',
              }}
            />
            <Stack.Screen name="SaveActivity" component={SaveActivityScreen} />
            <Stack.Screen name="Sensors" component={SensorsScreen} />
            <Stack.Screen name="SensorDetail" component={SensorDetailScreen} />
            <Stack.Screen name="LiveTracking" component={LiveTrackingScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen
              name="PrivacyZoneEditor"
              component={PrivacyZoneEditorScreen}
            />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
            <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
            <Stack.Screen
              name="ConnectedServices"
              component={ConnectedServicesScreen}
            />
            <Stack.Screen
              name="WorkoutDetail"
              component={WorkoutDetailScreen}
            />
            <Stack.Screen
              name="WorkoutEditor"
              component={WorkoutEditorScreen}
            />
            <Stack.Screen name="DataScreens" component={DataScreensScreen} />
            <Stack.Screen
              name="DataScreenEditor"
              component={DataScreenEditorScreen}
              // The back gesture would compete with dragging a tile.
              options={{gestureEnabled: false}}
            />
            <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
            <Stack.Screen name="RouteBuilder" component={RouteBuilderScreen} />
            <Stack.Screen
              name="SegmentDetail"
              component={SegmentDetailScreen}
            />
            <Stack.Screen
              name="CreateSegment"
              component={CreateSegmentScreen}
            />
            <Stack.Screen name="LiveSegments" component={LiveSegmentsScreen} />
            <Stack.Screen name="EditActivity" component={EditActivityScreen} />
            <Stack.Screen name="TrimActivity" component={TrimActivityScreen} />
            <Stack.Screen
              name="ActivityDetail"
              component={ActivityDetailScreen}
            />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <UpgradeSheet />
      <SignInPrompt />
      <ServiceCallbackHandler />
      <OpenedFileImporter />
    </NavigationContainer>
  );
}
