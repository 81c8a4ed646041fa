import { createStudyApi, note, subject } from '../../../dev/api/studyFixtures';
import { startTestServices } from '../../../dev/testing/services';
import { DownloadStatusError } from '../../platform';
import { queryClient } from '../queryClient';
import {
  createDownloadQuery,
  downloadSubject,
  removeSubjectDownload,
} from './downloads';

async function startWithNote(bodyMarkdown) {
  const api = createStudyApi().on('get', '/notes/{id}', {
    ...note,
    bodyMarkdown,
  });
  const { platform } = await startTestServices({ api });
  return { api, files: platform.files };
}

const getDownload = () =>
  queryClient.getQueryData(createDownloadQuery(subject.id).queryKey);

test('a download stores each uploaded image once, and no image of another site', async () => {
  const { files } = await startWithNote(
    '![A](/media/a)\n\n- ![A](/media/a)\n\n![B](https://example.com/b.png)',
  );

  await downloadSubject(subject.id);

  expect(files.downloadedUrls).toEqual([expect.stringMatching(/\/media\/a$/)]);
});

test('removing a download frees its images', async () => {
  const { files } = await startWithNote('![A](/media/a)');
  await downloadSubject(subject.id);

  await removeSubjectDownload(subject.id);

  expect(files.contents.size).toBe(0);
});

test('renewing a download frees an image that its notes no longer use', async () => {
  const { api, files } = await startWithNote('![A](/media/a)');
  await downloadSubject(subject.id);
  api.on('get', '/notes/{id}', { ...note, bodyMarkdown: '![B](/media/b)' });

  await downloadSubject(subject.id);

  expect([...files.contents.values()]).toEqual([
    expect.stringMatching(/\/media\/b$/),
  ]);
});

test('an image deleted from the server does not block the download', async () => {
  const { files } = await startWithNote('![A](/media/a)');
  files.downloadError = new DownloadStatusError(404, '');

  await downloadSubject(subject.id);

  expect(getDownload()).toMatchObject({ noteIds: [note.id] });
});

test('a subject whose image transfer fails is not recorded as downloaded', async () => {
  const { files } = await startWithNote('![A](/media/a)');
  files.downloadError = new Error('connection reset');

  await expect(downloadSubject(subject.id)).rejects.toThrow();

  expect(getDownload()).toBeUndefined();
});
