import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect} from 'react';
import {useAppServices} from '../../core/AppServicesContext';
import {STACK_OPTIONS} from '../../navigation/stackOptions';
import {useLights} from '../../services/lights.api';
import {LightScreen} from './LightScreen';
import {LightsScreen} from './LightsScreen';
import {PairLightScreen} from './PairLightScreen';
import type {LightsParamList} from './types';

const Stack = createNativeStackNavigator<LightsParamList>();

/** The paired lights stay connected while it is open. */
export function LightsStack(): ReactElement {
  const {lights} = useAppServices();
  const {data, isFetchedAfterMount, isSuccess} = useLights();
  const currentLights = isFetchedAfterMount && isSuccess ? data : null;
  useEffect(() => lights.monitor(), [lights]);
  // Covers a light that was forgotten on another phone as well as on this one.
  useEffect(() => {
    if (currentLights) {
      lights.retainPairings(currentLights.map(({id}) => id));
    }
  }, [currentLights, lights]);
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="LightsHome" component={LightsScreen} />
      <Stack.Screen name="PairLight" component={PairLightScreen} />
      <Stack.Screen name="Light" component={LightScreen} />
    </Stack.Navigator>
  );
}
