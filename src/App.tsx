import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {AppProviders} from './AppProviders';
import type {AppServices} from './core/createAppServices';
import {ErrorBoundary} from './navigation/ErrorBoundary';
import {RootNavigator} from './navigation/RootNavigator';

export function App({services}: {services: AppServices}): ReactElement {
  return (
    <AppProviders services={services}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
