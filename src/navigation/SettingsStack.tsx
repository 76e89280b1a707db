import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AccountScreen} from '../screens/account/AccountScreen';
import {BackupScreen} from '../screens/backup/BackupScreen';
import {BikeEditorScreen} from '../screens/bikes/BikeEditorScreen';
import {BikesScreen} from '../screens/bikes/BikesScreen';
import {OfflineAreaPickerScreen} from '../screens/offlineMaps/OfflineAreaPickerScreen';
import {OfflineMapsScreen} from '../screens/offlineMaps/OfflineMapsScreen';
import {ProfileScreen} from '../screens/settings/ProfileScreen';
import {RecordingSettingsScreen} from '../screens/settings/RecordingSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {VoiceScreen} from '../screens/settings/VoiceScreen';
import {SubscriptionScreen} from '../screens/upgrade/SubscriptionScreen';
import {ZoneEditorScreen} from '../screens/zones/ZoneEditorScreen';
import {ZonesScreen} from '../screens/zones/ZonesScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {SettingsStackParams} from './types';

const Stack = createNativeStackNavigator<SettingsStackParams>();

export function SettingsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Zones" component={ZonesScreen} />
      <Stack.Screen name="ZoneEditor" component={ZoneEditorScreen} />
      <Stack.Screen name="Bikes" component={BikesScreen} />
      <Stack.Screen name="BikeEditor" component={BikeEditorScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
      <Stack.Screen
        name="OfflineAreaPicker"
        component={OfflineAreaPickerScreen}
      />
      <Stack.Screen
        name="RecordingSettings"
        component={RecordingSettingsScreen}
      />
      <Stack.Screen name="Voice" component={VoiceScreen} />
    </Stack.Navigator>
  );
}
