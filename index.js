import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeDependencies } from './src/platform/native/createNativeDependencies';

const dependencies = createNativeDependencies();

AppRegistry.registerComponent(appName, () => () => createElement(App, { dependencies }));
