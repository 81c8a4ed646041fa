import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import type { Option } from './option';

interface OptionSheetProps<Value> {
  visible: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice in a sheet, which closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map(option => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
