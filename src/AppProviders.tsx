import {QueryClientProvider} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ToastHost} from './components';
import {AppServicesContext} from './core/AppServicesContext';
import type {AppServices} from './core/createAppServices';
import {usePreferences} from './hooks/usePreferences';
import {PlatformContext} from './platform/PlatformContext';
import {DownloadedTilesProvider} from './screens/Routes/offlineMaps/DownloadedTilesProvider';
import {darkTheme, lightColors, lightTheme, ThemeContext} from './theme';

function ThemeProvider({children}: {children: ReactNode}): ReactElement {
  const {theme} = usePreferences();
  const systemScheme = useColorScheme();
  const isDark = (theme === 'system' ? systemScheme : theme) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      {children}
    </ThemeContext>
  );
}

export function AppProviders({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <AppServicesContext value={services}>
          <PlatformContext value={services.platform}>
            <QueryClientProvider client={services.queryClient}>
              <StoreProvider store={services.store}>
                <PersistGate persistor={services.persistor}>
                  <ThemeProvider>
                    <DownloadedTilesProvider>
                      {children}
                    </DownloadedTilesProvider>
                    <ToastHost />
                  </ThemeProvider>
                </PersistGate>
              </StoreProvider>
            </QueryClientProvider>
          </PlatformContext>
        </AppServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  // Continues the launch screen while the stored state loads.
  root: {flex: 1, backgroundColor: lightColors.gradientStart},
});
