import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {FuelScreen} from '../screens/Fuel/FuelScreen';
import {FuelWeekScreen} from '../screens/Fuel/FuelWeekScreen';
import type {FuelStackParams} from '../screens/Fuel/types';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<FuelStackParams>();

export function FuelStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Fuel" component={FuelScreen} />
      <Stack.Screen name="FuelWeek" component={FuelWeekScreen} />
    </Stack.Navigator>
  );
}
