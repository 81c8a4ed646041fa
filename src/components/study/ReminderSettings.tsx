import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminder, type ReminderTime } from '../../hooks/study/useReminder';
import {
  BottomSheet,
  Button,
  ChipGroup,
  ListGroup,
  ListRow,
  Stack,
  Switch,
  type Option,
} from '../ui';

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function createOptions(count: number, step: number): Option<number>[] {
  return Array.from({ length: count }, (_, index) => ({
    value: index * step,
    label: padDigits(index * step),
  }));
}

const HOUR_OPTIONS = createOptions(24, 1);
const MINUTE_OPTIONS = createOptions(4, 15);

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
          <ChipGroup
            label={t('reminder.hour')}
            options={HOUR_OPTIONS}
            value={edited.hour}
            onChange={hour => setTimeChange({ ...timeChange, hour })}
          />
          <ChipGroup
            label={t('reminder.minute')}
            options={MINUTE_OPTIONS}
            value={edited.minute}
            onChange={minute => setTimeChange({ ...timeChange, minute })}
          />
        </Stack>
      </BottomSheet>
    </>
  );
}
