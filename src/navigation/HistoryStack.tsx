import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {HistoryScreen} from '../screens/history/HistoryScreen';
import {TrendsScreen} from '../screens/history/TrendsScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {HistoryStackParams} from './types';

const Stack = createNativeStackNavigator<HistoryStackParams>();

export function HistoryStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Trends" component={TrendsScreen} />
    </Stack.Navigator>
  );
}
