import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {HistoryScreen} from '../screens/History/HistoryScreen';
import type {RidesStackParams} from './types';

const Stack = createNativeStackNavigator<RidesStackParams>();

export function RidesStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{headerShown: false, fullScreenGestureEnabled: false}}>
      <Stack.Screen name="History" component={HistoryScreen} />
    </Stack.Navigator>
  );
}
