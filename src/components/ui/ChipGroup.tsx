import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { Field, type FieldProps } from './Field';
import type { Option } from './option';

export interface ChipGroupProps<Value> extends Omit<
  FieldProps,
  'children' | 'counter'
> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A labelled single choice among wrapping chips. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        <ChipRow wrap>
          {options.map(option => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              icon={option.value === value ? Check : option.icon}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      </View>
    </Field>
  );
}
