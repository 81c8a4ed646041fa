import { blobUtilState } from '../../../dev/platform/memory/blobUtil';
import { files } from './files';

jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/platform/memory/blobUtil').blobUtil,
);

const destination = { directory: 'cache', name: 'CV Inès.pdf' } as const;
const request = {
  url: 'https://api.jalon.test/cv',
  token: 'secret',
  destination,
};

beforeEach(() => {
  blobUtilState.contents.clear();
  blobUtilState.response = { status: 200, body: '%PDF' };
});

test('a download returns the encoded address and the size of the file', async () => {
  expect(await files.download(request)).toEqual({
    uri: 'file:///cache/jalon-files/CV%20In%C3%A8s.pdf',
    byteCount: 4,
  });
});

test('a download sends the session token', async () => {
  await files.download(request);

  expect(blobUtilState.requestHeaders).toEqual({
    Authorization: 'Bearer secret',
  });
});

test('an error status rejects with the response body', async () => {
  blobUtilState.response = { status: 422, body: '{"code":"incomplete"}' };

  await expect(files.download(request)).rejects.toMatchObject({
    status: 422,
    body: '{"code":"incomplete"}',
  });
});

test('an interrupted download leaves only the previous file', async () => {
  await files.writeText(destination, 'previous');
  blobUtilState.response = new Error('connection lost');

  await expect(files.download(request)).rejects.toThrow('connection lost');

  expect([...blobUtilState.contents.values()]).toEqual(['previous']);
});

test('a file name cannot leave its directory', async () => {
  const file = await files.writeText({ directory: 'cache', name: '../a' }, '');

  expect(file.uri).toBe('file:///cache/jalon-files/_._a');
});

test('removeAll keeps the files of other libraries', async () => {
  blobUtilState.contents.set('/documents/database', '');
  await files.writeText({ directory: 'documents', name: 'clip' }, '');
  await files.writeText(destination, '');

  await files.removeAll();

  expect([...blobUtilState.contents.keys()]).toEqual(['/documents/database']);
});
