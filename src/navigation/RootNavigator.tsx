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
import {useUser} from '../services/users.api';
import {useTheme} from '../theme';
import {StandalonePage} from './StandalonePage';
import {TabNavigator} from './TabNavigator';
import type {RootStackParams} from './types';

const Stack = createNativeStackNavigator<RootStackParams>();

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
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
