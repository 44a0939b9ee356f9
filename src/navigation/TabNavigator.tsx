import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {ActiveRideBar} from '../screens/Recorder/ActiveRideBar';
import {InterruptedRidePrompt} from '../screens/Recorder/InterruptedRidePrompt';
import {useHiddenZone} from '../services/sharing.api';
import {CoachStack} from './CoachStack';
import {FuelStack} from './FuelStack';
import {PlanStack} from './PlanStack';
import {RidesStack} from './RidesStack';
import {TabBar} from './TabBar';
import {TodayStack} from './TodayStack';
import type {TabParams} from './types';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  // Cached now, so that a ride card can hide the rider’s home offline.
  useHiddenZone();
  return (
    <>
      <Tab.Navigator
        screenOptions={{headerShown: false}}
        tabBar={props => (
          <>
            <ActiveRideBar />
            <TabBar {...props} />
          </>
        )}>
        <Tab.Screen name="TodayTab" component={TodayStack} />
        <Tab.Screen name="RidesTab" component={RidesStack} />
        <Tab.Screen name="PlanTab" component={PlanStack} />
        <Tab.Screen name="FuelTab" component={FuelStack} />
        <Tab.Screen name="CoachTab" component={CoachStack} />
      </Tab.Navigator>
      <InterruptedRidePrompt />
    </>
  );
}
