// Hermes has no `crypto`, so this polyfill must load before any module that generates an id.
import 'react-native-get-random-values';
import '../global.css';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/app/App';
import { createNativeServices } from '../src/shared/infrastructure/createNativeServices';
import { createNotifier } from '../src/shared/infrastructure/createNotifier';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';

const API_PORT = 8000;

// The dev API runs beside Metro, so the phone reaches it at the host that served this bundle.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const services = {
  ...createNativeServices(`http://${new URL(scriptURL).hostname}:${API_PORT}`),
  crashReporter: consoleCrashReporter,
  notifier: createNotifier(),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
