import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useRemainingTime } from '../../hooks/practice/useExamDeadline';
import { createStyles, MAX_FONT_SCALE } from '../../theme';
import { useFormat } from '../../utils/format';
import { Icon, Row, Text } from '../ui';

const WARNING_SECONDS = 300;
const DIGIT_WIDTH = 15;

export function Countdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation('practice');
  const styles = useStyles();
  const { formatClock } = useFormat();
  const digitWidth =
    DIGIT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const seconds = useRemainingTime(endsAt, Number);
  const isUrgent = seconds < WARNING_SECONDS;
  const color = isUrgent ? 'danger' : 'onAccent';
  const time = formatClock(seconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('exam.timeLeft', { time })}
      style={[styles.pill, isUrgent && styles.urgent]}
    >
      <Icon icon={Timer} color={color} />
      {/* Metropolis has no tabular figures. */}
      <Row gap={0}>
        {[...time].map((character, index) => (
          <Text
            key={index}
            variant="subtitle"
            weight="extraBold"
            color={color}
            align="center"
            style={character !== ':' && { minWidth: digitWidth }}
          >
            {character}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  pill: {
    minWidth: 128,
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  urgent: {
    borderWidth: 1,
    borderColor: colors.danger,
    backgroundColor: colors.dangerSubtle,
  },
}));
