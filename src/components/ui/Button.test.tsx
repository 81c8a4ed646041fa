import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('a press calls onPress without the event', () => {
  const onPress = jest.fn();
  render(<Button label="Send" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }), {});
  expect(onPress.mock.calls).toEqual([[]]);
});

test('a loading button is busy and disabled', () => {
  render(<Button label="Send" loading onPress={jest.fn()} />);
  expect(
    screen.getByRole('button', { name: 'Send', busy: true }),
  ).toBeDisabled();
});

test('the reason shows only while the button is disabled', () => {
  render(
    <Button
      label="Send"
      disabled
      disabledReason="Pick a CV"
      onPress={jest.fn()}
    />,
  );
  expect(screen.getByText('Pick a CV')).toBeOnTheScreen();
  screen.rerender(
    <Button label="Send" disabledReason="Pick a CV" onPress={jest.fn()} />,
  );
  expect(screen.queryByText('Pick a CV')).toBeNull();
});
