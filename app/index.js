import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { startCrashReports } from './src/shared/device/crashReports';

startCrashReports();
AppRegistry.registerComponent(name, () => App);
