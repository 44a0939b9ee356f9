import {fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {BarChart} from './BarChart';

function WeekChart() {
  const [cursorIndex, setCursorIndex] = useState<number | null>(null);
  return (
    <BarChart
      accessibilityLabel="Distance by week"
      bars={[120, 80].map(value => ({value, color: 'blue'}))}
      formatX={index => `Week ${index + 1}`}
      formatY={value => `${value} km`}
      cursorIndex={cursorIndex}
      onCursorChange={setCursorIndex}
    />
  );
}

it.each([
  [['increment'], 'Week 1: 120 km'],
  [['decrement'], 'Week 2: 80 km'],
  [['increment', 'increment', 'increment'], 'Week 2: 80 km'],
])('moves the cursor for the screen reader actions %j', (actionNames, text) => {
  render(<WeekChart />);

  for (const actionName of actionNames) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: {actionName},
    });
  }

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({text});
});
