import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentRoute,
  renderScreen,
  setOnline,
  TestApi,
} from '../../../dev/testing';
import { writeQueue } from '../../services/writeQueue';

function renderDeletion(options = {}) {
  return renderScreen('DeleteAccount', {
    api: new TestApi().on('delete', '/me', undefined),
    ...options,
  });
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete for good' });
}

function typeConfirmation(text) {
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

async function deleteAccount() {
  typeConfirmation('DELETE');
  fireEvent.press(getDeleteButton());
  await screen.findByText('This account is closed.');
}

test('deletion stays disabled until DELETE is typed', async () => {
  await renderDeletion();

  typeConfirmation('DELET');

  expect(getDeleteButton()).toBeDisabled();
});

test('deletion erases the session, cache, queue, downloads and reminder', async () => {
  const { api, platform } = await renderDeletion();
  api.fail('patch', '/me', 503, 'internalError');
  await act(() =>
    writeQueue.enqueue({
      kind: 'profile',
      method: 'patch',
      path: '/me',
      body: { city: 'Nice' },
    }),
  );
  await platform.files.writeText(
    { directory: 'documents', name: 'clip.mp3' },
    'audio',
  );
  const cancelReminder = jest.spyOn(platform.reminders, 'cancel');

  await deleteAccount();

  await waitFor(async () =>
    expect(
      (await platform.keyValueStorage.getAllKeys()).filter(key =>
        /user/i.test(key),
      ),
    ).toEqual([]),
  );
  expect(await platform.secureStorage.getItem('sessionToken')).toBeNull();
  expect(platform.files.contents.size).toBe(0);
  expect(cancelReminder).toHaveBeenCalled();
});

test('ticking the box asks the server to erase posts', async () => {
  const { api } = await renderDeletion();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Erase my posts too' }));

  await deleteAccount();

  expect(api.getRequests('delete', '/me')[0].query).toEqual({
    erasePosts: true,
  });
});

test('a failed deletion keeps the session', async () => {
  await renderDeletion({
    api: new TestApi().fail('delete', '/me', 500, 'internalError'),
  });

  typeConfirmation('DELETE');
  fireEvent.press(getDeleteButton());

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(getCurrentRoute().name).toBe('DeleteAccount');
});

test('offline, deletion asks for a connection', async () => {
  await setOnline(await renderDeletion(), false);

  expect(
    screen.getByText('Deleting an account needs a connection.'),
  ).toBeVisible();
});

test('a subscriber is warned that billing continues', async () => {
  await renderDeletion({
    user: { isPremium: true, premiumUntil: '2027-02-11T09:00:00Z' },
  });

  expect(await screen.findByText(/does not cancel Premium/)).toBeVisible();
});
