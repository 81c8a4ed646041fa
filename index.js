import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform/native';

const platform = createNativePlatform();

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
