import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CoachScreen} from '../screens/Coach/CoachScreen';
import type {CoachStackParams} from '../screens/Coach/types';
import {STACK_OPTIONS} from './stackOptions';

const Stack = createNativeStackNavigator<CoachStackParams>();

export function CoachStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Coach" component={CoachScreen} />
    </Stack.Navigator>
  );
}
