import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import type { OptionGroupProps } from '../field/options';
import { Chip } from './Chip';

interface ChipGroupProps<Value> extends OptionGroupProps<Value> {
  /** Follows the options, such as a `Chip` that creates another. */
  children?: ReactNode;
}

/** Selects one of more options than a `SegmentedControl` can fit. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  children,
}: ChipGroupProps<Value>) {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      columnGap="s"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </Box>
  );
}
