import { ListRow, ListSheet, RadioRow, type Option } from '@tiledrop/ui';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

interface SelectRowProps<Value> {
  icon: LucideIcon;
  title: string;
  hint?: string;
  options: readonly (Option<Value> & {
    description?: string;
    icon?: LucideIcon;
  })[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows a setting's value, and opens a sheet of its options. */
export function SelectRow<Value extends string>({
  icon,
  title,
  hint,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <ListSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={hint}
        items={options}
        getItemKey={(option) => option.value}
        renderItem={(option) => (
          <RadioRow
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              setIsOpen(false);
              onChange(option.value);
            }}
          />
        )}
      />
    </>
  );
}
