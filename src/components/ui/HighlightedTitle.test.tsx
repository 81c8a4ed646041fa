import { render, screen } from '@testing-library/react-native';
import { HighlightedTitle } from './HighlightedTitle';
import { splitHighlight } from './splitHighlight';

test('the title is one heading without its markers', () => {
  render(<HighlightedTitle text="Create your *first* CV" />);
  expect(
    screen.getByRole('heading', { name: 'Create your first CV' }),
  ).toBeOnTheScreen();
});

test('user content keeps its asterisks', () => {
  render(<HighlightedTitle highlight="none" text="2 *3* 4" />);
  expect(screen.getByRole('heading', { name: '2 *3* 4' })).toBeOnTheScreen();
});

test('French punctuation stays on the line of the highlight', () => {
  expect(splitHighlight('On *continue*\u202F?', 'marked')).toMatchObject({
    highlight: 'continue',
    suffix: '\u202F?',
    wordsAfter: [],
  });
});

test.each([
  ['Comprendre la VAN', 'VAN'],
  ['Pourquoi actualiser\u202F?', 'actualiser'],
  ['Le taux interne (TRI)', 'TRI'],
  ['Bilan', 'Bilan'],
])('the last word of "%s" is "%s"', (text, expected) => {
  expect(splitHighlight(text, 'lastWord')).toMatchObject({
    highlight: expected,
    plainText: text,
  });
});

test.each(['1\u202F210\u202F€', '12,68\u202F%', '25\u202F000'])(
  'the amount %s is highlighted whole',
  amount => {
    expect(splitHighlight(`Environ ${amount}`, 'lastWord')).toMatchObject({
      highlight: amount,
    });
  },
);

test.each(['V₀ × (1 + t)ⁿ', 'Taux annuel / 12'])(
  'the formula %s has no highlight',
  formula => {
    expect(splitHighlight(formula, 'lastWord')).toBeNull();
  },
);
