import { createMemoryStorage } from '../../../dev/platform/memory/storage';
import { createSecureStorage } from './secureStorage';

const mockKeychain = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  setGenericPassword: async (_username, password, { service, accessible }) =>
    mockKeychain.set(service, { password, accessible }),
  getGenericPassword: async ({ service }) => mockKeychain.get(service) ?? false,
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

beforeEach(() => mockKeychain.clear());

test('a secret is readable after a restart', async () => {
  const markerStorage = createMemoryStorage();
  await createSecureStorage(markerStorage).setItem('token', 'secret');

  expect(await createSecureStorage(markerStorage).getItem('token')).toBe(
    'secret',
  );
});

test('a secret is excluded from transfers to another device', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'secret');

  expect(mockKeychain.get('app.jalon.token').accessible).toBe('thisDeviceOnly');
});

test('a secret from a previous installation is discarded', async () => {
  await createSecureStorage(createMemoryStorage()).setItem('token', 'secret');

  const actual = await createSecureStorage(createMemoryStorage()).getItem(
    'token',
  );

  expect(actual).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
