export { selectTint, type ColorName, type Colors } from './colors';
export { createStyles } from './createStyles';
export { durations, radius, sizes, spacing } from './metrics';
export { darkTheme, lightTheme, type Theme } from './themes';
export {
  fonts,
  MAX_FONT_SCALE,
  typography,
  type FontWeightName,
  type TextVariant,
} from './typography';
export { useTheme } from './useTheme';
