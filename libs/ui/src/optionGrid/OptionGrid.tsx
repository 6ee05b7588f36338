import { useState, type ReactNode } from 'react';

import { Box } from '../box/Box';
import type { Option, OptionGroupProps } from '../field/options';
import { PressableBox } from '../pressable/PressableBox';
import { sizes } from '../theme/metrics';

const CELL_PADDING = 2;

interface OptionGridProps<Value, Item> extends OptionGroupProps<Value, Item> {
  renderOption: (option: Item, isSelected: boolean) => ReactNode;
}

/** Returns the column count that spreads the options over the fewest rows. */
function calculateColumnCount(width: number, optionCount: number): number {
  const maxColumnCount = Math.max(1, Math.floor(width / sizes.touchTarget));
  const rowCount = Math.ceil(optionCount / maxColumnCount);
  return Math.ceil(optionCount / rowCount);
}

/** Lays radio buttons out in equal columns no narrower than a touch target. */
export function OptionGrid<Value extends string, Item extends Option<Value>>({
  label,
  options,
  value,
  onChange,
  renderOption,
}: OptionGridProps<Value, Item>) {
  const [width, setWidth] = useState(0);
  const cellWidth = Math.floor(
    width / calculateColumnCount(width, options.length)
  );

  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      style={{ margin: -CELL_PADDING }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {options.map((option) => (
        <PressableBox
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          width={Math.max(cellWidth, sizes.touchTarget)}
          height={sizes.touchTarget}
          style={{ padding: CELL_PADDING }}
        >
          {renderOption(option, option.value === value)}
        </PressableBox>
      ))}
    </Box>
  );
}
