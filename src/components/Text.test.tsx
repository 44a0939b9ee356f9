import {render, screen} from '@testing-library/react-native';
import {Text} from './Text';

it('keeps each figure of a list on the line of its unit', () => {
  render(<Text>{'4 × 8 min · 109 TSS · 5 exercises'}</Text>);

  expect(screen.root.props.children).toBe(
    '4 × 8\u00A0min · 109\u00A0TSS · 5\u00A0exercises',
  );
});

it('keeps a nutrient on the line of its amount', () => {
  render(<Text>{'06:20 · 92 g carbs'}</Text>);

  expect(screen.root.props.children).toBe('06:20 · 92\u00A0g\u00A0carbs');
});
