import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStudyApi } from '../../../dev/api/studyFixtures';
import { createTestPlatform, startTestServices } from '../../../dev/testing';
import { AppProviders } from '../../AppProviders';
import { CurrentUserProvider } from '../../hooks/useCurrentUser';
import { writeQueue } from '../../services/writeQueue';
import { useSessionStore } from '../../store/session';
import { AddToMistakesButton } from './AddToMistakesButton';
import { ReminderSettings } from './ReminderSettings';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

async function renderControl(control, platform = createTestPlatform()) {
  await startTestServices({ api: createStudyApi(), platform });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <AppProviders platform={platform}>
        <CurrentUserProvider session={useSessionStore.getState().session}>
          {control}
        </CurrentUserProvider>
      </AppProviders>
    </SafeAreaProvider>,
  );
  return platform;
}

async function toggleReminder() {
  fireEvent.press(
    await screen.findByRole('switch', { name: 'Study reminder' }),
  );
}

test('the permission is asked only when the reminder is turned on', async () => {
  const { reminders } = await renderControl(<ReminderSettings />);
  await screen.findByRole('switch');
  expect(reminders.permission).toBe('undetermined');

  await toggleReminder();

  await screen.findByText('19:00');
  expect(reminders.scheduledReminder).toMatchObject({
    hour: 19,
    minute: 0,
    title: 'Time to study',
  });
});

test('the reminder moves to the chosen time', async () => {
  const { reminders } = await renderControl(<ReminderSettings />);
  await toggleReminder();
  fireEvent.press(await screen.findByText('19:00'));

  fireEvent.press(await screen.findByRole('radio', { name: '07' }));
  fireEvent.press(screen.getByRole('radio', { name: '30' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('07:30');
  expect(reminders.scheduledReminder).toMatchObject({ hour: 7, minute: 30 });
});

test('turning the reminder off cancels it', async () => {
  const { reminders } = await renderControl(<ReminderSettings />);
  await toggleReminder();
  await screen.findByText('19:00');

  await toggleReminder();

  await waitFor(() =>
    expect(screen.queryByText('19:00')).not.toBeOnTheScreen(),
  );
  expect(reminders.scheduledReminder).toBeNull();
});

test('a denied permission hides the reminder', async () => {
  const { reminders } = await renderControl(<ReminderSettings />);
  reminders.promptResult = 'denied';

  await toggleReminder();

  await waitFor(() =>
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen(),
  );
  expect(reminders.scheduledReminder).toBeNull();
});

test('offline, one tap queues a question for "My mistakes"', async () => {
  const platform = createTestPlatform();
  platform.connectivity.setOnline(false);
  await renderControl(
    <AddToMistakesButton questionId="question-1" />,
    platform,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Add to my mistakes' }));

  expect(
    await screen.findByRole('button', { name: 'In my mistakes' }),
  ).toBeDisabled();
  expect(writeQueue.getPending('post', '/mistake-cards')).toMatchObject([
    { body: { questionId: 'question-1' } },
  ]);
});
