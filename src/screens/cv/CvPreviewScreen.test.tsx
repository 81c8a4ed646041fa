import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCvApi, createCvFixture } from '../../../dev/api/cvFixtures';
import { getCurrentRoute, renderScreen, setOnline } from '../../../dev/testing';
import { DownloadStatusError } from '../../platform';

const params = { cvId: 'cv-1' };

async function renderPreview(api = createCvApi()) {
  const context = await renderScreen('CvPreview', { params, api });
  await screen.findByText('1 page');
  return context;
}

test('export shares the PDF under the student’s name', async () => {
  const { platform } = await renderPreview();

  fireEvent.press(screen.getByRole('button', { name: 'Export as PDF' }));

  await waitFor(() =>
    expect(platform.share.sharedFiles).toMatchObject([
      { uri: 'file:///cache/CV-Inès-Marchal.pdf', mimeType: 'application/pdf' },
    ]),
  );
});

test('the PDF is not requested while a save is unsent', async () => {
  const api = createCvApi().on('put', '/cvs/{id}', () => new Promise(() => {}));
  const { platform } = await renderPreview(api);

  fireEvent.press(screen.getByRole('radio', { name: 'Classic' }));

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(platform.files.downloadedUrls).toHaveLength(1);
});

test('a failed download shows its cause', async () => {
  const { platform } = await renderPreview();
  platform.files.downloadError = new DownloadStatusError(
    403,
    '{"code":"forbidden"}',
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Classic' }));

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('export is disabled offline', async () => {
  const context = await renderPreview();

  await setOnline(context, false);

  expect(screen.getByRole('button', { name: 'Export as PDF' })).toBeDisabled();
});

test.each([
  [{ sections: [] }, 'Add education', 'CvItem'],
  [
    { identity: { fullName: '', email: '' } },
    'Complete my identity',
    'CvIdentity',
  ],
])('%j leads to the missing section', async (overrides, name, routeName) => {
  await renderScreen('CvPreview', {
    params,
    api: createCvApi([createCvFixture(overrides)]),
  });

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute().name).toBe(routeName);
});
