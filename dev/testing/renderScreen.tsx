import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import type {ComponentType} from 'react';
import {AppProviders} from '../../src/AppProviders';
import {createTestApp, type TestApp, type TestAppOptions} from './testApp';

const Stack = createNativeStackNavigator();

interface RenderScreenOptions extends TestAppOptions {
  /** The `route.params` of the screen. */
  params?: object;
  /** The routes that the screen can navigate to; each renders nothing. */
  routeNames?: string[];
}

function EmptyScreen() {
  return null;
}

/** Renders `Screen` inside the real providers, as the route `Screen` on top of `Previous`. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  {params, routeNames = [], ...options}: RenderScreenOptions = {},
): Promise<TestApp & {navigation: NavigationContainerRef<ParamListBase>}> {
  const app = await createTestApp(options);
  const navigation = createNavigationContainerRef<ParamListBase>();
  await renderAsync(
    <AppProviders services={app.services}>
      <NavigationContainer
        ref={navigation}
        initialState={{routes: [{name: 'Previous'}, {name: 'Screen', params}]}}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Screen" component={Screen as ComponentType} />
          {['Previous', ...routeNames].map(name => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return {...app, navigation};
}
