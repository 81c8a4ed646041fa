import { act, screen, waitFor } from '@testing-library/react-native';
import { closeApp, setOnline } from '../../../dev/testing';
import {
  answerAndAdvance,
  createExam,
  createQuestions,
  createSet,
  pressControl,
  renderAttempt,
} from '../../../dev/testing/practice';
import { flushQueryCache } from '../../services/session';

const questions = createQuestions(4, {
  part: '3',
  transcript: 'W: Good morning.',
  audioDurationMs: 30_000,
}).map((question, index) => {
  const groupId = index < 3 ? 'first' : 'second';
  return { ...question, groupId, audioUrl: `/media/${groupId}` };
});
const set = createSet({ part: '3', questions });
const exam = createExam({
  questions: questions.map(question => ({
    ...question,
    correctIndex: undefined,
    transcript: undefined,
  })),
});

async function playClip() {
  // The first render of this file includes module loading, which can exceed the default timeout.
  await screen.findByRole(
    'button',
    { name: 'Play', disabled: false },
    { timeout: 30_000 },
  );
  await pressControl('button', 'Play');
}

async function downloadAudio() {
  await pressControl('button', 'Offline audio');
  await pressControl('button', /Download the audio/);
}

test('Q1: a clip plays on across its group, and the next group starts its own at 0:00', async () => {
  const { audioPlayer } = (await renderAttempt(set)).platform;
  await playClip();
  audioPlayer.positionSeconds = 12;

  await answerAndAdvance();
  await answerAndAdvance();
  expect(audioPlayer).toMatchObject({ isPlaying: true, positionSeconds: 12 });
  await answerAndAdvance();

  await waitFor(() =>
    expect(audioPlayer).toMatchObject({
      isPlaying: true,
      positionSeconds: 0,
      clip: { url: 'https://api.jalon.test/media/second' },
    }),
  );
});

test('the next clip is preloaded while one plays', async () => {
  const { platform } = await renderAttempt(set);

  await playClip();

  expect(platform.audioPlayer.preloadedUrls).toContain(
    'https://api.jalon.test/media/second',
  );
});

test('the transcript is available only after answering', async () => {
  await renderAttempt(set);
  await screen.findByText('Stem 1');
  expect(screen.queryByText(/transcript/)).toBeNull();

  await pressControl('radio', 'B, by');
  await pressControl('button', 'Show the transcript');

  expect(screen.getByText('Woman: Good morning.')).toBeVisible();
});

test('Part 2 shows letters only until answered', async () => {
  await renderAttempt(
    createSet({ questions: createQuestions(1, { part: '2' }) }),
  );
  await screen.findByRole('radio', { name: 'A' });
  expect(screen.queryByText('Stem 1')).toBeNull();

  await pressControl('radio', 'A');

  expect(await screen.findByText('Stem 1')).toBeVisible();
});

test('offline, audio that was not downloaded needs a connection', async () => {
  const context = await renderAttempt(set);
  await screen.findByText('Stem 1');

  await setOnline(context, false);

  expect(await screen.findByText('Audio needs a connection')).toBeVisible();
});

test('downloaded audio plays offline after a restart', async () => {
  const context = await renderAttempt(set);
  await downloadAudio();
  await screen.findByText('Audio downloaded');
  await flushQueryCache();
  await setOnline(context, false);
  closeApp();
  await renderAttempt(set, context);

  await playClip();

  expect(context.platform.audioPlayer.clip?.url).toBe(
    'file:///documents/practice-media-first',
  );
});

test('removing a download deletes its files', async () => {
  const { platform } = await renderAttempt(set);
  await downloadAudio();

  await pressControl('button', 'Remove the audio');

  await waitFor(() => expect(platform.files.contents.size).toBe(0));
});

test('a failed download offers another try', async () => {
  const { platform } = await renderAttempt(set);
  platform.files.downloadError = new Error('disk full');

  await downloadAudio();

  expect(await screen.findByText(/The download failed/)).toBeVisible();
});

test('an exam clip cannot be sought or replayed', async () => {
  const { audioPlayer } = (await renderAttempt(exam)).platform;
  await playClip();

  act(() => audioPlayer.emit({ type: 'ended' }));

  expect(audioPlayer.clip?.isSeekable).toBe(false);
  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Replay/ })).toBeNull();
});

test('an exam clip stays played after a restart', async () => {
  const context = await renderAttempt(exam);
  await playClip();
  closeApp();

  await renderAttempt(exam, context);

  expect(await screen.findByText('Already played')).toBeVisible();
});

test('an exam clip that fails can be tried again', async () => {
  const { audioPlayer } = (await renderAttempt(exam)).platform;
  await playClip();
  act(() =>
    audioPlayer.emit({ type: 'error', error: new Error('stream lost') }),
  );

  await pressControl('button', /Try again|Retry/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});
