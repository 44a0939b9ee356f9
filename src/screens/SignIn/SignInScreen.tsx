import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {CodeStep} from './CodeStep';
import {EmailStep} from './EmailStep';
import type {SignInParamList} from './types';

const Stack = createNativeStackNavigator<SignInParamList>();

/** A stack, so that Android's back button and the iOS swipe return to the typed address. */
export function SignInScreen(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignInEmail" component={EmailStep} />
      <Stack.Screen name="SignInCode" component={CodeStep} />
    </Stack.Navigator>
  );
}
