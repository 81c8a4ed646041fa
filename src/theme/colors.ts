export const lightColors = {
  backgroundTop: '#FFEE99',
  backgroundMiddle: '#FFFADF',
  background: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F5F3EA',
  border: '#E9E5D6',
  borderStrong: '#8A8573',
  textPrimary: '#16150F',
  textSecondary: '#5C5849',
  primary: '#16150F',
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#CFCAB8',
  /** Emphasis on a `primary` surface: active tab icon, score. */
  onPrimaryAccent: '#FFCE1F',
  /** A nested panel or a track on a `primary` surface. */
  primaryMuted: '#2E2C25',
  accent: '#FFCE1F',
  onAccent: '#16150F',
  accentText: '#735400',
  accentSubtle: '#FFF4C4',
  success: '#14663B',
  successSubtle: '#DDF4E5',
  danger: '#B0261B',
  dangerSubtle: '#FDE7E3',
  info: '#1C4E9C',
  infoSubtle: '#DCEBFF',
  warning: '#E0621A',
  tintStudy: '#E7E0FF',
  tintPractice: '#FFDFCB',
  tintCv: '#D3F0DE',
  tintJobs: '#D6E8FF',
  tintForum: '#FFE0EB',
  chartRed: '#F0867A',
  chartGreen: '#57BD87',
  chartBlue: '#7AAAF5',
  unreadDot: '#E0392B',
  /** A progress track drawn on the top of the background gradient. */
  headerTrack: '#FFFFFF',
  illustrationPanel: '#FFFADF',
  /** White in both themes: document pages, switch thumbs. */
  paper: '#FFFFFF',
  overlay: 'rgba(22, 21, 28, 0.4)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  backgroundTop: '#332B0C',
  backgroundMiddle: '#181710',
  background: '#11110E',
  surface: '#21201B',
  surfaceMuted: '#2E2C25',
  border: '#38362D',
  borderStrong: '#858070',
  textPrimary: '#F8F6EE',
  textSecondary: '#B9B4A2',
  primary: '#FFCE1F',
  onPrimary: '#16150F',
  onPrimarySecondary: '#453A0E',
  onPrimaryAccent: '#16150F',
  primaryMuted: '#E8B90F',
  accentText: '#FFDA57',
  accentSubtle: '#3D3410',
  success: '#84DFA9',
  successSubtle: '#173424',
  danger: '#FFA397',
  dangerSubtle: '#43201B',
  info: '#A3C8FF',
  infoSubtle: '#1B2E4B',
  warning: '#FFAE5C',
  tintStudy: '#352D58',
  tintPractice: '#4E301E',
  tintCv: '#1C3F2D',
  tintJobs: '#1E3556',
  tintForum: '#482433',
  headerTrack: '#524A28',
  overlay: 'rgba(0, 0, 0, 0.6)',
};

const TINT_NAMES = [
  'tintJobs',
  'tintPractice',
  'tintCv',
  'tintStudy',
  'tintForum',
] as const;

/** Returns a pastel colour name that is stable for `seed` (a name or an id). */
export function selectTint(seed: string): ColorName {
  const checksum = Array.from(seed).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TINT_NAMES[checksum % TINT_NAMES.length];
}
