import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('listeners receive only real changes of state', () => {
  const actual = [];
  createConnectivity().subscribe(isOnline => actual.push(isOnline));
  const [reportState] = NetInfo.addEventListener.mock.lastCall;

  [true, null, false, false, true].forEach(isConnected =>
    reportState({ isConnected }),
  );

  expect(actual).toEqual([false, true]);
});
