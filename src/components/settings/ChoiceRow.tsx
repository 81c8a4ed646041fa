import { useState } from 'react';
import { ListRow, OptionSheet, type IconComponent, type Option } from '../ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconComponent;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A row that shows a setting's value and opens its options in a sheet. */
export function ChoiceRow<Value>({ icon, ...choice }: ChoiceRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={choice.title}
        value={
          choice.options.find(({ value }) => value === choice.value)?.label
        }
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        {...choice}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
