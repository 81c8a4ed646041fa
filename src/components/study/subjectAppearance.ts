import BookOpen from 'lucide-react-native/icons/book-open';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Globe from 'lucide-react-native/icons/globe';
import Languages from 'lucide-react-native/icons/languages';
import Scale from 'lucide-react-native/icons/scale';
import Sigma from 'lucide-react-native/icons/sigma';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ColorName } from '../../theme';
import type { IconComponent } from '../ui';

export interface SubjectAppearance {
  icon: IconComponent;
  tint: ColorName;
}

const APPEARANCE_BY_ICON: Record<string, SubjectAppearance> = {
  bookOpen: { icon: BookOpen, tint: 'tintStudy' },
  calculator: { icon: Calculator, tint: 'tintCv' },
  chartCandlestick: { icon: ChartCandlestick, tint: 'tintJobs' },
  chartLine: { icon: ChartLine, tint: 'accentSubtle' },
  globe: { icon: Globe, tint: 'tintJobs' },
  languages: { icon: Languages, tint: 'tintPractice' },
  scale: { icon: Scale, tint: 'tintStudy' },
  sigma: { icon: Sigma, tint: 'tintPractice' },
  spellCheck: { icon: SpellCheck, tint: 'tintForum' },
};

export const SUBJECT_ICON_NAMES = Object.keys(APPEARANCE_BY_ICON);

/** Returns the icon and pastel of a subject. An unknown or missing subject gets a book. */
export function getSubjectAppearance(subject?: {
  icon: string;
}): SubjectAppearance {
  return APPEARANCE_BY_ICON[subject?.icon ?? ''] ?? APPEARANCE_BY_ICON.bookOpen;
}
