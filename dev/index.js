// The entry point of debug builds: the real device, with a fake store and a placeholder ad.
import { AppRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativePlatform } from '../src/platform/native';
import { createFakeBilling } from './platform/fakeBilling';
import { PlaceholderAdSlot } from './platform/PlaceholderAdSlot';

const platform = {
  ...createNativePlatform(),
  billing: createFakeBilling(),
  AdSlot: PlaceholderAdSlot,
};

AppRegistry.registerComponent(appName, () => () => <App platform={platform} />);
