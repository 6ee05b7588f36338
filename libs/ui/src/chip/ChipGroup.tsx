import { Box } from '../box/Box';
import type { OptionGroupProps } from '../field/options';
import { Chip } from './Chip';

/** Selects one of more options than a `SegmentedControl` can fit. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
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
    </Box>
  );
}
