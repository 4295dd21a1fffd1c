// Hermes has no `crypto`, so this polyfill must load before any module that generates an id.
import 'react-native-get-random-values';
import './global.css';
import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createCrashReporter } from './src/shared/infrastructure/createCrashReporter';
import { createNativeServices } from './src/shared/infrastructure/createNativeServices';
import { createNotifier } from './src/shared/infrastructure/createNotifier';
import { parseApiUrl } from './src/shared/infrastructure/parseApiUrl';

const crashReporter = createCrashReporter();
const notifier = createNotifier();

/** MainActivity and SceneDelegate pass the `RIDGECAP_API_URL` build setting as `apiUrl`. */
function Root({ apiUrl }) {
  const [services] = useState(() => ({
    ...createNativeServices(parseApiUrl(apiUrl)),
    crashReporter,
    notifier,
  }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
