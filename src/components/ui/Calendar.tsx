import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { getParisDay, useFormat } from '../../utils/format';
import {
  addMonths,
  listDayCells,
  listMonthCells,
  type CalendarMode,
} from './calendarGrid';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface CalendarProps {
  mode: CalendarMode;
  /** `YYYY-MM-DD` in day mode, `YYYY-MM` in month mode, like `min` and `max`. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}

const REFERENCE_WEEK = listDayCells('2024-01').slice(0, 7);

export function Calendar({
  mode,
  value,
  onChange,
  min,
  max,
}: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const today = getParisDay(Date.now());
  const [month, setMonth] = useState(
    (value || (min && min > today ? min : today)).slice(0, 7),
  );
  const isDayMode = mode === 'day';
  const step = isDayMode ? 1 : 12;
  const cellStyle = isDayMode ? styles.dayCell : styles.monthCell;

  function renderCell(cell: string | null, index: number): ReactElement {
    if (cell === null) {
      return <View key={index} style={cellStyle} />;
    }
    const isSelected = cell === value;
    const isDisabled = Boolean((min && cell < min) || (max && cell > max));
    return (
      <View key={cell} style={cellStyle}>
        <Pressable
          role="radio"
          aria-checked={isSelected}
          aria-label={formatDate(cell, isDayMode ? 'long' : 'monthYear')}
          disabled={isDisabled}
          onPress={() => onChange(cell)}
          style={[
            styles.choice,
            !isDayMode && styles.filled,
            today.startsWith(cell) && styles.current,
            isSelected && styles.selected,
            isDisabled && styles.disabled,
          ]}
        >
          <Text
            variant="label"
            color={isSelected ? 'onPrimary' : 'textPrimary'}
          >
            {isDayMode ? Number(cell.slice(8)) : formatDate(cell, 'month')}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <Stack>
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t(isDayMode ? 'form.previousMonth' : 'form.previousYear')}
          onPress={() => setMonth(addMonths(month, -step))}
        />
        <Text variant="headline" aria-live="polite">
          {isDayMode ? formatDate(month, 'monthYear') : month.slice(0, 4)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t(isDayMode ? 'form.nextMonth' : 'form.nextYear')}
          onPress={() => setMonth(addMonths(month, step))}
        />
      </Row>
      {isDayMode && (
        <Row aria-hidden gap={0}>
          {REFERENCE_WEEK.map(
            day =>
              day && (
                <Text
                  key={day}
                  variant="micro"
                  color="textSecondary"
                  align="center"
                  style={styles.weekday}
                >
                  {formatDate(day, 'weekdayShort')}
                </Text>
              ),
          )}
        </Row>
      )}
      <Row role="radiogroup" wrap gap={0}>
        {(isDayMode ? listDayCells(month) : listMonthCells(month)).map(
          renderCell,
        )}
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  weekday: { flex: 1 },
  dayCell: { width: '14.28%', height: sizes.touchTarget },
  monthCell: { width: '33.33%', height: 60, padding: 4 },
  choice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  current: { backgroundColor: colors.accentSubtle },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
}));
