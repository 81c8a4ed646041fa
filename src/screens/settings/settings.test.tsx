import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderScreen, setOnline, TestApi } from '../../../dev/testing';
import { usePreferencesStore } from '../../store/preferences';

const OPERATOR = {
  name: 'Example SAS',
  postalAddress: '1 Example Street',
  contactEmail: 'contact@example.com',
};
const PASSKEY = { id: 'key', name: 'iOS', createdAt: '2027-01-04T09:00:00Z' };

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function listProfileUpdates(api) {
  return api.getRequests('patch', '/me').map(({ body }) => body);
}

beforeEach(() =>
  usePreferencesStore.setState({ language: 'system', theme: 'system' }),
);

test('a language chosen offline applies at once and reaches the server later', async () => {
  const context = await renderScreen('Settings');
  await setOnline(context, false);

  await pressControl('button', /Language/);
  await pressControl('radio', 'Français');

  expect(await screen.findByText('Langue')).toBeVisible();
  await setOnline(context, true);
  await waitFor(() =>
    expect(listProfileUpdates(context.api)).toEqual([{ language: 'fr' }]),
  );
});

test('the theme can be set to dark', async () => {
  await renderScreen('Settings');

  await pressControl('button', /Theme/);
  await pressControl('radio', 'Dark');

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('the export is shared as a dated JSON file', async () => {
  const { platform } = await renderScreen('Settings');

  await pressControl('button', /Export my data/);

  await waitFor(() =>
    expect(platform.share.sharedFiles).toMatchObject([
      {
        uri: 'file:///cache/jalon-2027-01-11.json',
        mimeType: 'application/json',
      },
    ]),
  );
});

test('a failed export shows an error', async () => {
  const { platform } = await renderScreen('Settings');
  platform.files.downloadError = new Error('connection reset');

  await pressControl('button', /Export my data/);

  expect(await screen.findByText(/That did not work/)).toBeVisible();
});

test('e-mails can be turned off', async () => {
  const { api } = await renderScreen('NotificationSettings');

  await pressControl('switch', 'E-mails');

  await waitFor(() =>
    expect(listProfileUpdates(api)).toEqual([{ emailNotifications: false }]),
  );
});

test('a saved name shows in Settings', async () => {
  await renderScreen('Settings');
  await pressControl('button', /edit my profile/);

  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Zoé Durand');
  await pressControl('button', 'Save');

  expect(
    await screen.findByRole('button', { name: 'Zoé Durand, edit my profile' }),
  ).toBeVisible();
});

test('a failed profile save keeps the typed text', async () => {
  await renderScreen('EditProfile', {
    api: new TestApi().fail('patch', '/me', 500, 'internalError'),
  });

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Zoé Durand');
  await pressControl('button', 'Save');

  expect(await screen.findByRole('alert')).toBeVisible();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoé Durand');
});

test("a recruiter's profile asks for no studies or exam", async () => {
  await renderScreen('EditProfile', { user: { role: 'recruiter' } });

  expect(screen.getByLabelText('Your name')).toBeVisible();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

test('removing the last passkey shows the empty state', async () => {
  const api = new TestApi().on('get', '/me/passkeys', { items: [PASSKEY] });
  api.on('delete', '/me/passkeys/{id}', () => {
    api.on('get', '/me/passkeys', { items: [] });
  });
  await renderScreen('Passkeys', { api });

  await pressControl('button', 'Remove iOS');
  await pressControl('button', 'Remove');

  expect(
    await screen.findByRole('heading', { name: 'No passkey yet' }),
  ).toBeVisible();
});

test('the terms open before sign-in', async () => {
  const api = new TestApi().on('get', '/legal/{document}', {
    title: 'Terms of use',
    updatedOn: '2027-01-11',
    sections: [{ heading: 'The service', paragraphs: ['Jalon offers notes.'] }],
  });

  await renderScreen('Legal', {
    api,
    user: null,
    params: { document: 'terms' },
  });

  expect(await screen.findByText('Jalon offers notes.')).toBeVisible();
});

test('a legal document that fails to load offers a retry', async () => {
  await renderScreen('Legal', { params: { document: 'privacy' } });

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeVisible();
});

test('About names the operator and denies any affiliation', async () => {
  await renderScreen('About', {
    api: new TestApi().on('get', '/operator', OPERATOR),
  });

  expect(await screen.findByText(/Example SAS/)).toBeVisible();
  expect(
    screen.getByText(/not affiliated with ETS or CFA Institute/),
  ).toBeVisible();
});

test('an ad report starts an e-mail to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderScreen('Help', {
    api: new TestApi().on('get', '/operator', OPERATOR),
    params: { topic: 'ad' },
  });

  await pressControl('button', 'Write an e-mail');

  expect(openUrl).toHaveBeenCalledWith(
    'mailto:contact@example.com?subject=Jalon%3A%20ad%20report',
  );
});
