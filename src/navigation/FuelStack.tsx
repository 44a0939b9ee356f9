import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {FuelScreen} from '../screens/Fuel/FuelScreen';
import {FuelWeekScreen} from '../screens/Fuel/FuelWeekScreen';
import type {FuelStackParams} from '../screens/Fuel/types';

const Stack = createNativeStackNavigator<FuelStackParams>();

export function FuelStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Fuel" component={FuelScreen} />
      <Stack.Screen name="FuelWeek" component={FuelWeekScreen} />
    </Stack.Navigator>
  );
}
