import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCvApi, createCvFixture } from '../../../dev/api/cvFixtures';
import { renderScreen, setOnline } from '../../../dev/testing';
import { queryClient } from '../../services/queryClient';

const params = { cvId: 'cv-1' };

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function waitForSave(api) {
  await waitFor(
    () => expect(api.getRequests('put', '/cvs/{id}')).not.toHaveLength(0),
    { timeout: 5000 },
  );
  return api.getRequests('put', '/cvs/{id}')[0].body;
}

async function renderConflict() {
  const api = createCvApi();
  await renderScreen('CvEditor', { params, api });
  await screen.findByText('Identity');
  api
    .on('get', '/cvs', {
      items: [createCvFixture({ title: 'Tablet CV', version: 2 })],
    })
    .fail('put', '/cvs/{id}', 409, 'cvConflict');
  await pressButton('Move Education down');
  await screen.findByText('Tablet CV');
  return api;
}

test('an unknown CV leads back to the list', async () => {
  await renderScreen('CvEditor', { params, api: createCvApi([]) });

  expect(
    await screen.findByRole('button', { name: 'See my CVs' }),
  ).toBeOnTheScreen();
});

test('two quick moves offline become one save with both', async () => {
  const api = createCvApi();
  const context = await renderScreen('CvEditor', { params, api });
  const moveButton = await screen.findByRole('button', {
    name: 'Move Education down',
  });
  await setOnline(context, false);

  fireEvent.press(moveButton);
  fireEvent.press(moveButton);
  await act(async () => {});
  await setOnline(context, true);

  expect((await waitForSave(api)).sections[2].type).toBe('education');
  expect(api.getRequests('put', '/cvs/{id}')).toHaveLength(1);
});

test('importing the TOEIC estimate adds it to an English entry', async () => {
  const api = createCvApi().on('get', '/progress/toeic-estimate', {
    estimate: {
      attemptId: 'attempt-1',
      scaledScore: 745,
      finishedAt: '2027-01-10T09:00:00Z',
    },
  });
  await renderScreen('CvEditor', { params, api });

  await pressButton(/^Languages/);
  await pressButton('Import');

  expect((await waitForSave(api)).sections[3].items).toEqual([
    { title: 'English', estimatedToeicScore: 745 },
  ]);
});

test('typing saves without pressing a button', async () => {
  const api = createCvApi();
  await renderScreen('CvIdentity', { params, api });

  fireEvent.changeText(await screen.findByLabelText('Headline'), 'Analyst');

  expect((await waitForSave(api)).identity.headline).toBe('Analyst');
});

test('an open form saves against the version that it opened', async () => {
  const api = createCvApi();
  await renderScreen('CvIdentity', { params, api });
  const field = await screen.findByLabelText('Headline');
  api.on('get', '/cvs', { items: [createCvFixture({ version: 2 })] });
  await act(() => queryClient.invalidateQueries({ queryKey: ['cvs'] }));

  fireEvent.changeText(field, 'Analyst');

  expect((await waitForSave(api)).baseVersion).toBe(1);
});

test('an end before the start is shown beside its field', async () => {
  await renderScreen('CvItem', {
    params: { ...params, sectionType: 'education', itemIndex: 0 },
    api: createCvApi(),
  });
  fireEvent.changeText(await screen.findByLabelText('Start year'), '2026');
  fireEvent.changeText(screen.getByLabelText('End year'), '2024');

  await pressButton('Done');

  expect(
    await screen.findByText('The end is before the start.'),
  ).toBeOnTheScreen();
});

test('leaving an entry that cannot be saved asks first', async () => {
  await renderScreen('CvItem', {
    params: { ...params, sectionType: 'experience' },
    api: createCvApi(),
  });
  fireEvent.changeText(
    await screen.findByLabelText('Responsibilities'),
    'Monthly reporting',
  );

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Discard' }),
  ).toBeOnTheScreen();
});

test('keeping both versions creates a CV from the refused save', async () => {
  const api = await renderConflict();

  await pressButton('Keep both');

  await waitFor(() => expect(api.getRequests('post', '/cvs')).toHaveLength(1));
  expect(api.getRequests('post', '/cvs')[0].body.sections[1].type).toBe(
    'education',
  );
});

test('keeping this phone’s version saves it over the version shown', async () => {
  const api = await renderConflict();

  await pressButton('Keep this phone’s version');
  await pressButton('Discard');

  await waitFor(() =>
    expect(api.getRequests('put', '/cvs/{id}')[1]?.body).toMatchObject({
      title: 'Finance CV',
      baseVersion: 2,
    }),
  );
});

test('keeping the other version opens it in the editor', async () => {
  await renderConflict();

  await pressButton('Keep the other device’s version');
  await pressButton('Discard');

  expect(
    await screen.findByRole('button', { name: 'Actions for Tablet CV' }),
  ).toBeOnTheScreen();
});

test('an edit of a CV deleted elsewhere can be recovered', async () => {
  const api = createCvApi();
  await renderScreen('CvEditor', { params, api });
  await screen.findByText('Identity');
  api
    .on('get', '/cvs', { items: [] })
    .fail('put', '/cvs/{id}', 404, 'notFound');
  await pressButton('Move Education down');

  await pressButton('Recover this CV');

  await waitFor(() =>
    expect(api.getRequests('post', '/cvs')[0]?.body.title).toBe('Finance CV'),
  );
});

test('a save refused for its photo can be kept without the photo', async () => {
  const api = createCvApi([createCvFixture({ photoUrl: '/media/1' })]).fail(
    'put',
    '/cvs/{id}',
    422,
    'validationFailed',
    {
      errors: [{ field: 'photoUrl', code: 'unknownMedia', detail: '' }],
    },
  );
  await renderScreen('CvEditor', { params, api });
  await pressButton('Move Education down');

  await pressButton('Keep both');

  await waitFor(() => expect(api.getRequests('post', '/cvs')).toHaveLength(1));
  expect(api.getRequests('post', '/cvs')[0].body.photoUrl).toBeUndefined();
});
