import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import type { Option, OptionGroupProps } from '../field/options';
import { Emoji } from '../icon/Emoji';
import { Icon } from '../icon/Icon';
import { OptionGrid } from './OptionGrid';

interface GlyphOption<Value> extends Option<Value> {
  /** Without an icon, `value` is drawn as an emoji. */
  icon?: LucideIcon;
}

/** Selects a symbol or an emoji. */
export function GlyphGrid<Value extends string>(
  props: OptionGroupProps<Value, GlyphOption<Value>>
) {
  return (
    <OptionGrid
      {...props}
      renderOption={({ icon, value }, isSelected) => (
        <Box
          flex={1}
          alignItems="center"
          justifyContent="center"
          borderRadius="button"
          borderWidth={2}
          borderColor={isSelected ? 'accent' : 'surface'}
          backgroundColor={isSelected ? 'accentSurface' : 'surface'}
        >
          {icon ? (
            <Icon icon={icon} color={isSelected ? 'accent' : 'textSecondary'} />
          ) : (
            <Emoji emoji={value} size={20} />
          )}
        </Box>
      )}
    />
  );
}
