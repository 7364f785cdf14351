// Hermes has neither crypto nor Intl.PluralRules, so these two come before anything that needs them.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import app from './app.json';

// Each device's activity names its own root, and only that root's modules are evaluated.
AppRegistry.registerComponent(
  app.name,
  () => require('./platform/native/PhoneRoot').PhoneRoot,
);
AppRegistry.registerComponent(
  app.watchName,
  () => require('./platform/native/WatchRoot').WatchRoot,
);
