import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

test('a selection past maxCount is cut', async () => {
  const asset = {
    uri: 'file:///a.png',
    fileName: 'a.png',
    type: 'image/png',
    fileSize: 9,
  };
  launchImageLibrary.mockResolvedValue({ assets: [asset, asset] });

  expect(await imagePicker.pickImages(1)).toEqual([
    {
      uri: 'file:///a.png',
      name: 'a.png',
      mimeType: 'image/png',
      byteCount: 9,
    },
  ]);
});

test('a cancellation returns no image', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImages(3)).toEqual([]);
});

test('a picker error rejects with its code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'permission' });

  await expect(imagePicker.pickImages(3)).rejects.toThrow('permission');
});
