import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReminder, type ReminderTime } from '../../hooks/study/useReminder';
import { spacing } from '../../theme';
import {
  BottomSheet,
  Button,
  Chip,
  ListGroup,
  ListRow,
  Row,
  Stack,
  Switch,
  Text,
} from '../ui';

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = [0, 15, 30, 45];

interface NumberGridProps {
  label: string;
  numbers: readonly number[];
  value: number;
  onChange(value: number): void;
}

function NumberGrid({
  label,
  numbers,
  value,
  onChange,
}: NumberGridProps): ReactElement {
  return (
    <Stack gap={spacing.xs}>
      <Text variant="label">{label}</Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {numbers.map(number => (
          <Chip
            key={number}
            role="radio"
            label={padDigits(number)}
            selected={number === value}
            onPress={() => onChange(number)}
            style={styles.cell}
          />
        ))}
      </Row>
    </Stack>
  );
}

/** A card with the daily reminder's switch and time. It draws nothing when notifications are denied. */
export function ReminderSettings(): ReactElement | null {
  const { t } = useTranslation(['study', 'common']);
  const { state, savePreference } = useReminder();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [timeChange, setTimeChange] = useState<Partial<ReminderTime>>({});
  if (!state || state.permission === 'denied') {
    return null;
  }
  const { preference } = state;
  const edited = { ...preference, ...timeChange };

  function formatTime({ hour, minute }: ReminderTime): string {
    return t('reminder.timeValue', {
      hour: padDigits(hour),
      minute: padDigits(minute),
    });
  }

  return (
    <>
      <ListGroup>
        <Switch
          icon={Bell}
          label={t('reminder.label')}
          description={t('reminder.description')}
          value={preference.isEnabled}
          onChange={isEnabled => savePreference({ ...preference, isEnabled })}
        />
        {preference.isEnabled && (
          <ListRow
            icon={Clock}
            title={t('reminder.time')}
            value={formatTime(preference)}
            onPress={() => {
              setTimeChange({});
              setIsSheetVisible(true);
            }}
          />
        )}
      </ListGroup>
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('reminder.time')}
        subtitle={t('reminder.everyDayAt', { time: formatTime(edited) })}
        footer={
          <Button
            label={t('common:actions.save')}
            onPress={() => {
              savePreference(edited);
              setIsSheetVisible(false);
            }}
          />
        }
      >
        <Stack>
          <NumberGrid
            label={t('reminder.hour')}
            numbers={HOURS}
            value={edited.hour}
            onChange={hour => setTimeChange({ ...timeChange, hour })}
          />
          <NumberGrid
            label={t('reminder.minute')}
            numbers={MINUTES}
            value={edited.minute}
            onChange={minute => setTimeChange({ ...timeChange, minute })}
          />
        </Stack>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '22%', justifyContent: 'center' },
});
