import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {QueryView} from '../components';
import {useSession} from '../hooks/useSession';
import {useUserSync} from '../hooks/useUserSync';
import {DevicesStack} from '../screens/Devices/DevicesStack';
import {FitnessScreen} from '../screens/Fitness/FitnessScreen';
import {MealLogStack} from '../screens/Fuel/log/MealLogStack';
import {ImportResultsScreen} from '../screens/Import/ImportResultsScreen';
import {ImportScreen} from '../screens/Import/ImportScreen';
import {LightsStack} from '../screens/Lights/LightsStack';
import {OnboardingScreen} from '../screens/Onboarding/OnboardingScreen';
import {BlockBuilderScreen} from '../screens/Plan/blocks/BlockBuilderScreen';
import {BlockPreviewScreen} from '../screens/Plan/blocks/BlockPreviewScreen';
import {SessionEditorScreen} from '../screens/Plan/editor/SessionEditorScreen';
import {LibraryScreen} from '../screens/Plan/library/LibraryScreen';
import {SessionScreen} from '../screens/Plan/session/SessionScreen';
import {RecorderScreen} from '../screens/Recorder/RecorderScreen';
import {RideAnalysisScreen} from '../screens/RideAnalysis/RideAnalysisScreen';
import {RideTrimScreen} from '../screens/RideAnalysis/RideTrimScreen';
import {RideModeScreen} from '../screens/RideMode/RideModeScreen';
import {RideSummaryScreen} from '../screens/RideSummary/RideSummaryScreen';
import {RoutesStack} from '../screens/Routes/RoutesStack';
import {SettingsStack} from '../screens/Settings/SettingsStack';
import {ShareScreen} from '../screens/Share/ShareScreen';
import {SignInScreen} from '../screens/SignIn/SignInScreen';
import {useUser} from '../services/users.api';
import {useTheme} from '../theme';
import {STACK_OPTIONS} from './stackOptions';
import {StandalonePage} from './StandalonePage';
import {TabNavigator} from './TabNavigator';
import type {RootStackParams} from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

const RIDER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Recorder" component={RecorderScreen} />
    <Stack.Screen name="Routes" component={RoutesStack} />
    <Stack.Screen name="RideSummary" component={RideSummaryScreen} />
    <Stack.Screen name="RideAnalysis" component={RideAnalysisScreen} />
    <Stack.Screen name="RideTrim" component={RideTrimScreen} />
    <Stack.Screen name="Share" component={ShareScreen} />
    <Stack.Screen name="PlannedSession" component={SessionScreen} />
    <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
    <Stack.Screen name="WorkoutLibrary" component={LibraryScreen} />
    <Stack.Screen name="BlockBuilder" component={BlockBuilderScreen} />
    <Stack.Screen name="BlockPreview" component={BlockPreviewScreen} />
    <Stack.Screen name="Fitness" component={FitnessScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="ImportResults" component={ImportResultsScreen} />
    <Stack.Screen name="Devices" component={DevicesStack} />
    <Stack.Screen name="MealLog" component={MealLogStack} />
    <Stack.Screen name="Lights" component={LightsStack} />
    <Stack.Screen name="RideMode" component={RideModeScreen} />
    <Stack.Screen name="Settings" component={SettingsStack} />
  </>
);

export function RootNavigator(): ReactElement | null {
  const {colors, isDark} = useTheme();
  const {status} = useSession();
  const userQuery = useUser();
  useUserSync();

  if (status === 'loading') {
    return null;
  }
  if (status === 'signedIn' && !userQuery.data) {
    return (
      <StandalonePage>
        <QueryView query={userQuery}>{() => null}</QueryView>
      </StandalonePage>
    );
  }
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: colors.background},
      }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {status === 'signedOut' ? (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        ) : userQuery.data?.isOnboarded ? (
          RIDER_SCREENS
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
