import Check from 'lucide-react-native/icons/check';

import { Box } from '../box/Box';
import type { OptionGroupProps } from '../field/options';
import { Icon } from '../icon/Icon';
import { OptionGrid } from './OptionGrid';

/** Selects a colour. Each option's `value` is the colour that it shows. */
export function ColorSwatches<Value extends string>(
  props: OptionGroupProps<Value>
) {
  return (
    <OptionGrid
      {...props}
      renderOption={({ value: color }, isSelected) => (
        <Box
          width={40}
          height={40}
          alignSelf="center"
          padding="xxs"
          borderRadius="full"
          borderWidth={2}
          borderColor={isSelected ? 'text' : 'transparent'}
        >
          <Box
            flex={1}
            alignItems="center"
            justifyContent="center"
            borderRadius="full"
            style={{ backgroundColor: color }}
          >
            {isSelected && <Icon icon={Check} color="onTile" size={18} />}
          </Box>
        </Box>
      )}
    />
  );
}
