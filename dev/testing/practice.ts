import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Schemas } from '../../src/services/apiTypes';
import { createPracticeApi } from '../api/practiceFixtures';
import { renderScreen } from './render';
import type { TestContext, TestOptions } from './services';

export * from '../api/practiceFixtures';

export async function pressControl(
  role: 'button' | 'radio' | 'tab',
  name: string | RegExp,
): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Answers the open question with option B, and moves on. */
export async function answerAndAdvance(): Promise<void> {
  await pressControl('radio', 'B, by');
  await pressControl('button', /Next question|See my result/);
}

export function renderAttempt(
  attempt: Schemas['Attempt'],
  options: TestOptions = {},
): Promise<TestContext> {
  return renderScreen('Attempt', {
    params: { attemptId: attempt.id },
    api: createPracticeApi(attempt),
    ...options,
  });
}
