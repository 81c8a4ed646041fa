import { Passkey } from 'react-native-passkey';

import { passkeys } from './passkeys';

jest.mock('react-native-passkey', () => ({ Passkey: { get: jest.fn() } }));

test('a credential is returned unchanged', async () => {
  Passkey.get.mockResolvedValue({ id: 'AQID' });

  expect(await passkeys.getCredential({})).toEqual({ id: 'AQID' });
});

test('a dismissed prompt returns null', async () => {
  Passkey.get.mockRejectedValue({ error: 'UserCancelled' });

  expect(await passkeys.getCredential({})).toBeNull();
});

test('another failure rejects with its cause', async () => {
  Passkey.get.mockRejectedValue({
    error: 'BadConfiguration',
    message: 'no domain',
  });

  await expect(passkeys.getCredential({})).rejects.toThrow(
    'BadConfiguration: no domain',
  );
});
