import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createCards,
  createSchedule,
  createStudyApi,
  note,
  subject,
} from '../../../dev/api/studyFixtures';
import {
  closeApp,
  getCurrentRoute,
  renderScreen,
  setOnline,
} from '../../../dev/testing';

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

const findHeading = name => screen.findByRole('heading', { name });
const openNote = options =>
  renderScreen('Note', {
    params: { noteId: note.id },
    api: createStudyApi(),
    ...options,
  });

describe('subjects', () => {
  test('a subject shows its counts and its due cards', async () => {
    await renderScreen('Study', {
      api: createStudyApi(createCards(2), [createSchedule('card-0')]),
    });

    expect(await screen.findByText('1 note · 1 deck')).toBeVisible();
    expect(await screen.findByText('1 due')).toBeVisible();
  });

  test('a card rated offline leaves the due count', async () => {
    const cards = createCards(2);
    const context = await renderScreen('Study', {
      api: createStudyApi(
        cards,
        cards.map(card => createSchedule(card.id)),
      ),
    });
    await press('Start');
    await press('Show answer');
    await setOnline(context, false);
    await press(/^Good/);
    await screen.findByText('2 of 2');

    await press('Close');

    expect(await screen.findByText('1 due')).toBeVisible();
    expect(screen.getByText('1 review waiting to be sent')).toBeVisible();
  });

  test('no subject gives "No content yet"', async () => {
    await renderScreen('Study', {
      api: createStudyApi().on('get', '/subjects', { items: [] }),
    });

    expect(await findHeading('No content yet')).toBeVisible();
  });

  test('a skeleton shows until the subjects arrive', async () => {
    await renderScreen('Study', {
      api: createStudyApi().on('get', '/subjects', () => new Promise(() => {})),
    });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('a server error offers a retry', async () => {
    await renderScreen('Study', {
      api: createStudyApi().fail('get', '/subjects', 500, 'internalError'),
    });

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeVisible();
  });

  test('a downloaded subject’s note opens after a restart offline', async () => {
    const context = await renderScreen('Subject', {
      params: { subjectId: subject.id },
      api: createStudyApi(),
    });
    await press('Download Finance');
    await screen.findByText('Available offline');
    await setOnline(context, false);
    closeApp();

    await openNote(context);

    expect(await screen.findByText(note.bodyMarkdown)).toBeVisible();
  });

  test('a failed download says why and is not marked as available', async () => {
    const api = createStudyApi().fail(
      'get',
      '/notes/{id}',
      500,
      'internalError',
    );
    await renderScreen('Subject', { params: { subjectId: subject.id }, api });

    await press('Download Finance');

    expect(
      await screen.findByText(/The server has a problem/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Available offline')).toBeNull();
  });
});

describe('notes', () => {
  test('a note leads to its deck', async () => {
    await openNote();

    await press('Study cards');

    expect(getCurrentRoute()).toEqual({
      name: 'Flashcards',
      params: { deckId: note.deckId },
    });
  });

  test('a bookmark set offline is listed after a restart, then sent', async () => {
    const context = await openNote();
    await findHeading(note.title);
    await setOnline(context, false);
    await press('Save this note');
    await screen.findByRole('button', { name: 'Remove from saved notes' });
    closeApp();

    await renderScreen('Bookmarks', context);
    expect(await screen.findByText(note.title)).toBeVisible();
    await setOnline(context, true);

    await waitFor(() =>
      expect(
        context.api.getRequests('put', '/notes/{id}/bookmark'),
      ).toMatchObject([{ body: { isBookmarked: true } }]),
    );
  });

  test('leaving a note saves how far it was read', async () => {
    const { api } = await openNote();
    fireEvent.scroll(await screen.findByTestId('note-article'), {
      nativeEvent: {
        contentOffset: { y: 400 },
        contentSize: { height: 1600 },
        layoutMeasurement: { height: 600 },
      },
    });

    await press('Back');

    await waitFor(() =>
      expect(
        api.getRequests('put', '/notes/{id}/reading-position'),
      ).toMatchObject([{ body: { progress: 0.4 } }]),
    );
  });

  test('no bookmark gives an empty state', async () => {
    await renderScreen('Bookmarks', { api: createStudyApi() });

    expect(await findHeading('Nothing saved yet')).toBeVisible();
  });
});

describe('search', () => {
  test('a search without matches says so', async () => {
    await renderScreen('NoteSearch', {
      api: createStudyApi().on('get', '/notes', { items: [] }),
    });

    fireEvent.changeText(screen.getByRole('searchbox'), 'zzz');

    expect(await findHeading('No results')).toBeVisible();
  });

  test('offline, a search finds a stored note without its accents', async () => {
    const context = await openNote();
    await findHeading(note.title);
    await setOnline(context, false);
    closeApp();
    await renderScreen('NoteSearch', context);

    fireEvent.changeText(screen.getByRole('searchbox'), 'echean');

    expect(await screen.findByText(note.title)).toBeVisible();
  });
});

describe('my mistakes', () => {
  test('without the deck, the screen points to practice', async () => {
    await renderScreen('Mistakes', { api: createStudyApi() });

    expect(await findHeading('No mistakes yet')).toBeVisible();
  });

  test('a card is removed after a confirmation', async () => {
    const api = createStudyApi(createCards(1)).on('get', '/decks', {
      items: [{ id: 'deck-1', title: '', cardCount: 1 }],
    });
    const context = await renderScreen('Mistakes', { api });
    await press('Remove the card “Front 0”');
    await setOnline(context, false);

    await press('Remove');

    expect(await findHeading('No mistakes yet')).toBeVisible();
  });
});
