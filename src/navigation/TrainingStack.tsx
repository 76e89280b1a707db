import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {TrainingScreen} from '../screens/training/TrainingScreen';
import {WorkoutPickerScreen} from '../screens/training/calendar/WorkoutPickerScreen';
import {PlanDetailScreen} from '../screens/training/plans/PlanDetailScreen';
import {PlansScreen} from '../screens/training/plans/PlansScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {TrainingStackParams} from './types';

const Stack = createNativeStackNavigator<TrainingStackParams>();

export function TrainingStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Training" component={TrainingScreen} />
      <Stack.Screen name="WorkoutPicker" component={WorkoutPickerScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
    </Stack.Navigator>
  );
}
