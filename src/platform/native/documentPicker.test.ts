import { pick } from '@react-native-documents/picker';

import { documentPicker } from './documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));

test('a document without a reported type is sent as binary data', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'a.csv', type: null, size: null },
  ]);

  expect(await documentPicker.pickDocument('table')).toEqual({
    uri: 'content://1',
    name: 'a.csv',
    mimeType: 'application/octet-stream',
    byteCount: null,
  });
});

test('a cancellation returns null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument('table')).toBeNull();
});
