import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RoutesScreen} from '../screens/routes/RoutesScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {RoutesStackParams} from './types';

const Stack = createNativeStackNavigator<RoutesStackParams>();

export function RoutesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Routes" component={RoutesScreen} />
    </Stack.Navigator>
  );
}
