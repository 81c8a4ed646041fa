import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/format';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Calendar, type CalendarProps } from './Calendar';
import { PickerField, type PickerFieldProps } from './PickerField';

export interface DateFieldProps
  extends PickerFieldProps, Omit<CalendarProps, 'mode'> {
  mode?: CalendarProps['mode'];
}

/** An `optional` field can be cleared, which calls `onChange` with an empty string. */
export function DateField({
  mode = 'day',
  value,
  onChange,
  min,
  max,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: string): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        icon={mode === 'day' ? CalendarDays : undefined}
        {...fieldProps}
        valueLabel={
          value
            ? formatDate(value, mode === 'day' ? 'long' : 'monthYearShort')
            : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
      >
        <Calendar
          mode={mode}
          value={value}
          onChange={selectValue}
          min={min}
          max={max}
        />
        {fieldProps.optional && value ? (
          <Button
            variant="text"
            label={t('actions.clear')}
            onPress={() => selectValue('')}
          />
        ) : null}
      </BottomSheet>
    </>
  );
}
