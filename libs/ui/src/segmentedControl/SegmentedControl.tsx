import { Box } from '../box/Box';
import { useSurfaceColor } from '../card/surfaceColor';
import type { OptionGroupProps } from '../field/options';
import { Segment } from './Segment';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const surfaceColor = useSurfaceColor();
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      borderRadius="button"
      backgroundColor={surfaceColor}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Box>
  );
}
