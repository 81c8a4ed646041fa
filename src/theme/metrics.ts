export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  screen: 20,
} as const;

export const radius = {
  badge: 8,
  small: 12,
  control: 16,
  card: 20,
  banner: 24,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  field: 52,
  button: 56,
  icon: 20,
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  press: 100,
  tab: 200,
  sheet: 280,
  flip: 320,
  countUp: 600,
  skeleton: 1200,
} as const;
