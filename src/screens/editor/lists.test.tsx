import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen, TestApi } from '../../../dev/testing';

const user = { role: 'editor' } as const;
const draft = {
  id: 'q1',
  exam: 'TOEIC',
  part: '5',
  state: 'draft',
  excerpt: 'First stem',
  questionCount: 1,
} as const;

async function startSelection(api: TestApi) {
  api.on('get', '/questions', { items: [draft], totalCount: 1500 });
  await renderScreen('EditorQuestions', { api, user });
  fireEvent.press(await screen.findByText('Select'));
}

test('an empty bank says how to add questions', async () => {
  const api = new TestApi().on('get', '/questions', {
    items: [],
    totalCount: 0,
  });
  await renderScreen('EditorQuestions', { api, user });

  expect(await screen.findByText(/Write the first/)).toBeTruthy();
});

test('a search without results can be cleared', async () => {
  const api = new TestApi().on('get', '/questions', {
    items: [],
    totalCount: 0,
  });
  await renderScreen('EditorQuestions', { api, user });
  fireEvent.changeText(screen.getByLabelText('Search'), 'zzzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all' }));

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
});

test('publishing all matches repeats until the server is done', async () => {
  let requestCount = 0;
  const api = new TestApi().on('post', '/question-status-changes', () => ({
    changedQuestionCount: 750,
    awaitingAudioQuestionCount: 0,
    hasMore: ++requestCount < 2,
  }));
  await startSelection(api);

  fireEvent.press(screen.getByText('Select all (1,500)'));
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  await screen.findByText('Publish 1,500 items?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Publish' }).at(-1)!);

  expect(await screen.findByText('1,500 questions published.')).toBeTruthy();
});

test('changing a filter empties the selection', async () => {
  await startSelection(new TestApi());
  fireEvent.press(screen.getByText('First stem'));
  screen.getByText('1 selected');

  fireEvent.press(screen.getByText('Drafts'));

  expect(await screen.findByText('0 selected')).toBeTruthy();
});

test('moving a subject down sends the new order', async () => {
  const items = ['a', 'b'].map((id, order) => ({
    id,
    name: id,
    icon: 'globe',
    order,
    noteCount: 0,
    deckCount: 0,
  }));
  const api = new TestApi()
    .on('get', '/subjects', { items })
    .on('put', '/subject-order', undefined);
  await renderScreen('EditorSubjects', { api, user });

  fireEvent.press(await screen.findByLabelText('Change the order'));
  fireEvent.press(screen.getByLabelText('Move a down'));

  await waitFor(() =>
    expect(api.getRequests('put', '/subject-order')[0].body).toEqual({
      subjectIds: ['b', 'a'],
    }),
  );
});
