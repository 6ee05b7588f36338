import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import type { Option, OptionGroupProps } from '../field/options';
import { Emoji } from '../icon/Emoji';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import { OptionGrid } from './OptionGrid';

interface GlyphOption<Value> extends Option<Value> {
  /** Without an icon, `value` is drawn as an emoji. */
  icon?: LucideIcon;
  /** Draws `value` in the app's typeface, for a letter or a digit. */
  isText?: boolean;
}

/** Selects a symbol, a character or an emoji. */
export function GlyphGrid<Value extends string>(
  props: OptionGroupProps<Value, GlyphOption<Value>>
) {
  return (
    <OptionGrid
      {...props}
      renderOption={({ icon, isText, value }, isSelected) => (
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
          ) : isText ? (
            <Text
              variant="bodyStrong"
              color={isSelected ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.5}
            >
              {value}
            </Text>
          ) : (
            <Emoji emoji={value} size={20} />
          )}
        </Box>
      )}
    />
  );
}
