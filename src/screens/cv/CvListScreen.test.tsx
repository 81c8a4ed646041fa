import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCvApi, createCvFixture } from '../../../dev/api/cvFixtures';
import { closeApp, renderScreen, setOnline } from '../../../dev/testing';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

test('the list shows a skeleton while it loads', async () => {
  const api = createCvApi().on('get', '/cvs', () => new Promise(() => {}));
  await renderScreen('Cv', { api });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed read offers a retry', async () => {
  const api = createCvApi().fail('get', '/cvs', 400, 'invalidRequest');
  await renderScreen('Cv', { api });
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  api.on('get', '/cvs', { items: [createCvFixture()] });

  fireEvent.press(retryButton);

  expect(await screen.findByText('Finance CV')).toBeOnTheScreen();
});

test.each([
  ['apprenticeship', 'experience'],
  ['bachelor', 'education'],
])(
  'the first CV of a student in %s is prefilled and starts with %s',
  async (studyLevel, firstType) => {
    const api = createCvApi([]);
    await renderScreen('Cv', {
      api,
      user: {
        studyLevel,
        displayName: 'Tom Vidal',
        email: 'tom@example.com',
        city: 'Lille',
      },
    });

    await pressButton('Create my CV');

    await waitFor(() =>
      expect(api.getRequests('post', '/cvs')).toHaveLength(1),
    );
    const { identity, sections } = api.getRequests('post', '/cvs')[0].body;
    expect(identity).toEqual({
      fullName: 'Tom Vidal',
      email: 'tom@example.com',
      city: 'Lille',
    });
    expect(sections[0].type).toBe(firstType);
  },
);

test('a CV created offline is still listed after a restart', async () => {
  const context = await renderScreen('Cv', { api: createCvApi([]) });
  await screen.findByText('Create my CV');
  await setOnline(context, false);
  await pressButton('Create my CV');
  await screen.findByText('Identity');

  closeApp();
  await renderScreen('Cv', context);

  expect(await screen.findByText('My CV')).toBeOnTheScreen();
});

test('the 21st CV is refused with the limit', async () => {
  const cvs = Array.from({ length: 20 }, (_, index) =>
    createCvFixture({ id: `cv-${index}` }),
  );
  await renderScreen('Cv', { api: createCvApi(cvs) });

  await pressButton('Create a CV');

  expect(await screen.findByText(/You already have 20 CVs/)).toBeOnTheScreen();
});

test('duplicating adds a copy', async () => {
  await renderScreen('Cv', { api: createCvApi() });

  await pressButton('Actions for Finance CV');
  await pressButton('Duplicate');

  expect(await screen.findByText('Finance CV (copy)')).toBeOnTheScreen();
});

test('a CV is deleted only after confirmation', async () => {
  const api = createCvApi();
  await renderScreen('Cv', { api });
  await pressButton('Actions for Finance CV');
  await pressButton('Delete');
  await screen.findByText('Delete this CV?');
  expect(api.getRequests('delete', '/cvs/{id}')).toHaveLength(0);

  await pressButton('Delete');

  expect(await screen.findByText('Create my CV')).toBeOnTheScreen();
});
