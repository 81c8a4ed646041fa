import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { Rating } from '../../services/study/schedule';
import type { ColorName } from '../../theme';
import type { IconComponent } from '../ui';

interface RatingAppearance {
  icon: IconComponent;
  color: ColorName;
  background: ColorName;
  chartColor: ColorName;
}

export const RATING_APPEARANCE: Record<Rating, RatingAppearance> = {
  again: {
    icon: RotateCcw,
    color: 'danger',
    background: 'dangerSubtle',
    chartColor: 'chartRed',
  },
  hard: {
    icon: TrendingDown,
    color: 'accentText',
    background: 'accentSubtle',
    chartColor: 'accent',
  },
  good: {
    icon: Check,
    color: 'success',
    background: 'successSubtle',
    chartColor: 'chartGreen',
  },
  easy: {
    icon: CheckCheck,
    color: 'info',
    background: 'infoSubtle',
    chartColor: 'chartBlue',
  },
};
