import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Markdown } from './Markdown';

test('a line break stays a line break', () => {
  render(<Markdown text={'To: Ana\nFrom: Tom'} />);
  expect(
    screen.getByText('To: Ana\nFrom: Tom', { normalizer: text => text }),
  ).toBeOnTheScreen();
});

test('"(c)" and blanks stay as written', () => {
  render(<Markdown text="(c) is (1) _____ or (2) _____." />);
  expect(screen.getByText('(c) is (1) _____ or (2) _____.')).toBeOnTheScreen();
});

test('the bold first line of a quote is set apart as its label', () => {
  render(<Markdown text={'> **Remember**\n> Cash is king'} />);
  expect(screen.getByText('Cash is king')).toBeOnTheScreen();
});

test('an HTTPS link opens', () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  render(<Markdown text="[Terms](https://jalon.test/terms)" />);
  fireEvent.press(screen.getByRole('link', { name: 'Terms' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://jalon.test/terms');
});

test('a link with another scheme is plain text', () => {
  render(<Markdown text="[Call](tel:0100000000)" />);
  expect(screen.getByText('Call')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a table row with a missing cell renders', () => {
  render(<Markdown text={'| A | B |\n|-|-|\n| one |'} />);
  expect(screen.getByText('one')).toBeOnTheScreen();
});

test('an insertion point of a passage cannot be split across lines', () => {
  render(<Markdown text="It closed. — [2] —. Shops suffered." />);
  expect(
    screen.getByText(/—\u202F\[2\]\u202F—/, { normalizer: text => text }),
  ).toBeOnTheScreen();
});
