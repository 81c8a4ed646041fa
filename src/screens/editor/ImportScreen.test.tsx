import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen, TestApi } from '../../../dev/testing';

const report = {
  rowCount: 2,
  createdCount: 2,
  updatedCount: 0,
  unchangedCount: 0,
  errorCount: 0,
  errors: [],
  ignoredColumns: [],
};

async function pickFile(api: TestApi, byteCount = 100) {
  const { platform } = await renderScreen('EditorImport', {
    api,
    user: { role: 'editor' },
  });
  platform.documentPicker.queuedFiles.push({
    uri: 'file:///q.csv',
    name: 'q.csv',
    mimeType: 'text/csv',
    byteCount,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
}

test('a file is checked before it is imported', async () => {
  const api = new TestApi().on('post', '/imports', report);
  await pickFile(api);

  fireEvent.press(await screen.findByRole('button', { name: 'Import 2 rows' }));

  await screen.findByText('Import complete');
  expect(
    api.getRequests('post', '/imports').map(request => request.query?.dryRun),
  ).toEqual([true, false]);
});

test('an invalid row is explained and blocks the import', async () => {
  const error = {
    row: 7,
    field: 'correct',
    column: 'Answer',
    code: 'invalid',
    value: 'E',
    detail: '',
  } as const;
  await pickFile(
    new TestApi().on('post', '/imports', {
      ...report,
      errorCount: 1,
      errors: [error],
    }),
  );

  expect(await screen.findByText('Row 7')).toBeTruthy();
  expect(screen.getByText(/A, B, C or D/)).toBeTruthy();
  expect(screen.queryByText('Import 2 rows')).toBeNull();
});

test('a file over 20 MB is refused without an upload', async () => {
  const api = new TestApi();
  await pickFile(api, 21 * 1024 * 1024);

  await screen.findByText(/cannot exceed 20 MB/);
  expect(api.getRequests('post', '/imports')).toEqual([]);
});
