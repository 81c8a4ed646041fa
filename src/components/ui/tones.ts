import type { ColorName } from '../../theme';

export const TONE_COLORS = {
  neutral: { background: 'surfaceMuted', content: 'textPrimary' },
  accent: { background: 'accentSubtle', content: 'accentText' },
  success: { background: 'successSubtle', content: 'success' },
  danger: { background: 'dangerSubtle', content: 'danger' },
  info: { background: 'infoSubtle', content: 'info' },
  primary: { background: 'primary', content: 'onPrimary' },
  highlight: { background: 'accent', content: 'onAccent' },
} as const satisfies Record<
  string,
  { background: ColorName; content: ColorName }
>;

export type Tone = keyof typeof TONE_COLORS;
