import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {RecoveryScreen} from '../screens/Recovery/RecoveryScreen';
import {TodayScreen} from '../screens/Today/TodayScreen';
import {STACK_OPTIONS} from './stackOptions';
import type {TodayStackParams} from './types';

const Stack = createNativeStackNavigator<TodayStackParams>();

export function TodayStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Recovery" component={RecoveryScreen} />
    </Stack.Navigator>
  );
}
