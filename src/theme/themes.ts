import { darkColors, lightColors, type Colors } from './colors';
import { durations, radius, sizes, spacing } from './metrics';
import { fonts, typography } from './typography';

const sharedTokens = { spacing, radius, sizes, durations, fonts, typography };

export type Theme = typeof sharedTokens & {
  isDark: boolean;
  colors: Colors;
  /** Style fragments to spread into a view style. */
  shadows: Record<'card' | 'floating', { boxShadow?: string }>;
};

const floatingShadow = { boxShadow: '0 8px 24px rgba(22, 21, 15, 0.14)' };

export const lightTheme: Theme = {
  ...sharedTokens,
  isDark: false,
  colors: lightColors,
  shadows: {
    card: { boxShadow: '0 4px 12px rgba(74, 58, 0, 0.05)' },
    floating: floatingShadow,
  },
};

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  colors: darkColors,
  shadows: { card: {}, floating: floatingShadow },
};
