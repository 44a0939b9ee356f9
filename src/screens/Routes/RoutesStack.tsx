import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {RoutePlannerScreen} from './planner/RoutePlannerScreen';
import {RouteDetailScreen} from './RouteDetailScreen';
import {RouteListScreen} from './RouteListScreen';
import type {RoutesStackParams} from './types';

const Stack = createNativeStackNavigator<RoutesStackParams>();

export function RoutesStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="RouteList" component={RouteListScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="RoutePlanner" component={RoutePlannerScreen} />
    </Stack.Navigator>
  );
}
