import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createApiError,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';
import type { Schemas } from '../../services/apiTypes';

const user = { role: 'editor' } as const;
const item: Schemas['QuestionItem'] = {
  id: 'q1',
  externalId: 'q1',
  exam: 'TOEIC',
  part: '2',
  state: 'draft',
  passage: '',
  transcript: '',
  imageUrl: '',
  audioUrl: '/media/clip',
  audioDurationMs: 1000,
  hasRecording: false,
  prompts: [
    {
      stem: 'Where is it?',
      options: ['Here', 'Soon', 'Yes', 'Two'],
      correctIndex: 0,
      explanation: 'Un lieu.',
      difficulty: 1,
    },
  ],
};

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function renderQuestion(api: TestApi, stored = item) {
  api.on('get', '/questions/{id}', stored);
  const context = await renderScreen('EditorQuestionForm', {
    params: { questionId: 'q1' },
    api,
    user,
  });
  await screen.findByLabelText('Stem');
  return context;
}

test('an empty question asks for its correct answer', async () => {
  await renderScreen('EditorQuestionForm', { user });

  pressButton('Save');

  expect(await screen.findByText('Choose the correct answer.')).toBeTruthy();
});

test('a question that fails to load offers a retry', async () => {
  await renderScreen('EditorQuestionForm', {
    params: { questionId: 'q1' },
    user,
  });

  expect(
    await screen.findByRole('button', { name: /again|Retry/ }),
  ).toBeTruthy();
});

test('an uploaded recording is saved with the question', async () => {
  const api = new TestApi()
    .on('post', '/media', {
      id: 'm',
      url: '/media/m',
      contentType: 'audio/mpeg',
      byteSize: 1,
    })
    .on('put', '/questions/{id}', item);
  const { platform } = await renderQuestion(api);
  platform.documentPicker.queuedFiles.push({
    uri: 'file:///a.mp3',
    name: 'a.mp3',
    mimeType: 'audio/mpeg',
    byteCount: 1,
  });

  pressButton('Add a recording');
  await screen.findByRole('button', { name: 'Replace the recording' });
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled(),
  );
  pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('put', '/questions/{id}')[0].body).toMatchObject({
      recordingUrl: '/media/m',
    }),
  );
});

test('a field error from the server shows under its field', async () => {
  const api = new TestApi().on('put', '/questions/{id}', () => {
    throw createApiError(422, 'validationFailed', {
      errors: [{ field: 'prompts.0.options.2', code: 'duplicate', detail: '' }],
    });
  });
  await renderQuestion(api);

  pressButton('Save');

  expect(
    await screen.findByText('This option repeats an earlier one.'),
  ).toBeTruthy();
});

test('a group short of questions cannot be published', async () => {
  await renderQuestion(new TestApi(), {
    ...item,
    part: '6',
    passage: 'Dear team',
    state: 'published',
  });

  pressButton('Save');

  expect(
    await screen.findByText('This part needs 4 questions to be published.'),
  ).toBeTruthy();
});

test('the preview shows the unsaved stem', async () => {
  await renderQuestion(new TestApi(), { ...item, part: '5', audioUrl: '' });

  fireEvent.changeText(screen.getByLabelText('Stem'), 'A new stem');
  fireEvent.press(screen.getByText('Preview'));

  expect(await screen.findByText('A new stem')).toBeTruthy();
});

test('a card saved offline keeps its text', async () => {
  const context = await renderScreen('EditorCardForm', {
    params: { deckId: 'd', card: { id: 'c', front: 'hire', back: 'louer' } },
    user,
  });
  await setOnline(context, false);

  fireEvent.changeText(screen.getByDisplayValue('louer'), 'embaucher');
  pressButton('Save');

  await screen.findByText('This needs a connection.');
  expect(screen.getByDisplayValue('embaucher')).toBeTruthy();
});
