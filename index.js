import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {createAppServices} from './src/core/createAppServices';
import {
  createNativePlatform,
  registerBackgroundTasks,
} from './src/platform/native';

// Babel inlines API_BASE_URL; metro.config.js requires it for a release bundle.
const apiBaseUrl = process.env.API_BASE_URL || 'http://127.0.0.1:8000';

registerBackgroundTasks();

// Created outside React, so that a recording outlives Android's activity.
const services = createAppServices({
  platform: createNativePlatform(),
  apiBaseUrl,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
