import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getServerNow } from '../../services/serverClock';
import { createStyles, spacing, useTheme } from '../../theme';
import { getParisDay } from '../../utils/format';
import { Card, Icon, Row, Stack, Text } from '../ui';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the seven days, from Monday, of the week that holds `day`. Days are `YYYY-MM-DD`. */
export function listWeekDays(day: string): string[] {
  const date = new Date(day);
  const mondayMs = date.getTime() - ((date.getUTCDay() + 6) % 7) * DAY_MS;
  return Array.from({ length: 7 }, (_, index) =>
    new Date(mondayMs + index * DAY_MS).toISOString().slice(0, 10),
  );
}

interface StreakCardProps {
  dayCount: number;
  activeDates: string[];
}

export function StreakCard({ dayCount, activeDates }: StreakCardProps) {
  const { t } = useTranslation('home');
  const { isDark } = useTheme();
  const styles = useStyles();
  const today = getParisDay(getServerNow());
  const days = t('streak.days', { count: dayCount });

  return (
    <Card
      accessible
      role="img"
      aria-label={`${days} ${t('streak.inARow')}`}
      padding={spacing.sm}
      gap={spacing.xs}
      style={styles.card}
    >
      <Row wrap gap={6}>
        <Icon
          icon={Flame}
          fill="accent"
          color={isDark ? 'accent' : 'textPrimary'}
        />
        <Text variant="headline">{days}</Text>
        <Text variant="caption" color="textSecondary">
          {t('streak.inARow')}
        </Text>
      </Row>
      <Row gap={0} justify="space-between">
        {listWeekDays(today).map((day, index) => {
          const isActive = activeDates.includes(day);
          const isToday = day === today;
          return (
            <Stack key={day} gap={spacing.xxs} align="center">
              <View
                style={[
                  styles.day,
                  isActive && (isToday ? styles.today : styles.active),
                ]}
              >
                {isActive && (
                  <Icon
                    icon={Check}
                    size={13}
                    strokeWidth={3}
                    color={isToday ? 'surface' : 'onAccent'}
                  />
                )}
              </View>
              <Text
                variant="micro"
                color={isToday ? 'textPrimary' : 'textSecondary'}
              >
                {t('streak.weekdayInitials')[index]}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  card: { flex: 1, justifyContent: 'space-between', paddingHorizontal: 15 },
  day: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accent },
  today: {
    borderColor: colors.textPrimary,
    backgroundColor: colors.textPrimary,
  },
}));
