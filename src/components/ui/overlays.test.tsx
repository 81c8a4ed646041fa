import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  ActionSheet,
  BottomSheet,
  confirm,
  DialogHost,
  ErrorBoundary,
  showToast,
  Text,
  ToastHost,
} from '.';

function Hosts({ children }: PropsWithChildren) {
  return (
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <ToastHost />
      {children}
      <DialogHost />
    </SafeAreaInsetsContext>
  );
}

function openDialog() {
  const onResult = jest.fn();
  act(() => {
    confirm({ title: 'Delete?' }).then(onResult);
  });
  return onResult;
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['Confirmer', true],
  ['Annuler', false],
])('pressing "%s" resolves confirm to %s', async (name, expected) => {
  render(<Hosts />);
  const onResult = openDialog();
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(onResult).toHaveBeenCalledWith(expected);
});

test('a toast disappears after its timeout', () => {
  render(<Hosts />);
  act(() => showToast('Saved'));
  expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  act(() => jest.advanceTimersByTime(3500));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a toast shows once while a sheet is open', () => {
  render(<BottomSheet visible onClose={jest.fn()} />, { wrapper: Hosts });
  act(() => showToast('Saved'));
  expect(
    screen.getAllByText('Saved', { includeHiddenElements: true }),
  ).toHaveLength(1);
});

test('the Android back button closes a sheet', () => {
  const onClose = jest.fn();
  render(<BottomSheet visible title="Filters" onClose={onClose} />, {
    wrapper: Hosts,
  });
  fireEvent(screen.getByRole('heading'), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an action sheet closes before it runs the action', () => {
  const calls: string[] = [];
  render(
    <ActionSheet
      visible
      onClose={() => calls.push('close')}
      actions={[{ label: 'Share', onPress: () => calls.push('share') }]}
    />,
    { wrapper: Hosts },
  );
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  act(() => jest.advanceTimersByTime(400));
  expect(calls).toEqual(['close', 'share']);
});

test('the error boundary renders its children again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const Child = jest.fn().mockImplementation(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
    { wrapper: Hosts },
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);
  fireEvent.press(screen.getByRole('button', { name: 'Réessayer' }));
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});
