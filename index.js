import './src/i18n/polyfills';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { registerHeadlessTask } from './src/adapters/native/backgroundScheduler';
import { createNativeDependencies } from './src/adapters/native/createNativeDependencies';
import { enableMaps } from './src/adapters/native/maps';
import { runBackgroundTasks } from './src/services/backgroundTasks';

const dependencies = createNativeDependencies();

/** MainActivity.kt passes `hasMapsKey` as an initial prop. */
function Root({ hasMapsKey }) {
  if (hasMapsKey) {
    enableMaps();
  }
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerHeadlessTask(() => runBackgroundTasks(dependencies));
