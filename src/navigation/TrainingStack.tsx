import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {TrainingScreen} from '../screens/training/TrainingScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {TrainingStackParams} from './types';

const Stack = createNativeStackNavigator<TrainingStackParams>();

export function TrainingStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Training" component={TrainingScreen} />
    </Stack.Navigator>
  );
}
