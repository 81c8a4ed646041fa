import { render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

jest.useFakeTimers();

test('a bar shows its label and its value', () => {
  render(
    <BarChart
      bars={[{ value: 72, label: 'P5', valueLabel: '72%', color: 'black' }]}
      maxValue={100}
      width={300}
      height={120}
      barWidth={20}
      axisColor="grey"
      labelStyle={{}}
      valueLabelStyle={{}}
    />,
  );

  expect(screen.getByText('P5')).toBeOnTheScreen();
  expect(screen.getByText('72%')).toBeOnTheScreen();
});
