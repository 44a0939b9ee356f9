import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {PlanScreen} from '../screens/Plan/PlanScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {PlanStackParams} from './types';

const Stack = createNativeStackNavigator<PlanStackParams>();

export function PlanStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Plan" component={PlanScreen} />
    </Stack.Navigator>
  );
}
