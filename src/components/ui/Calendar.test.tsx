import { fireEvent, render, screen } from '@testing-library/react-native';
import { Calendar } from './Calendar';
import { listDayCells } from './calendarGrid';

test('weeks start on Monday', () => {
  expect(listDayCells('2027-01').indexOf('2027-01-01')).toBe(4);
});

test('February of a leap year has 29 days', () => {
  expect(listDayCells('2028-02').filter(Boolean)).toHaveLength(29);
});

test('a month of the previous year can be chosen', () => {
  const onChange = jest.fn();
  render(<Calendar mode="month" value="2027-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Année précédente' }));
  fireEvent.press(screen.getByRole('radio', { name: 'septembre 2026' }));
  expect(onChange).toHaveBeenCalledWith('2026-09');
});

test('a day before min is disabled', () => {
  render(
    <Calendar
      mode="day"
      value="2027-01-20"
      min="2027-01-15"
      onChange={jest.fn()}
    />,
  );
  expect(screen.getByRole('radio', { name: '14 janvier 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: '15 janvier 2027' })).toBeEnabled();
});
