import type { LucideIcon } from 'lucide-react-native';

import { Box } from '../box/Box';
import type { Option, OptionGroupProps } from '../field/options';
import { Emoji } from '../icon/Emoji';
import { Icon } from '../icon/Icon';
import { Text } from '../text/Text';
import type { ColorName } from '../theme/colors';
import { OptionGrid } from './OptionGrid';

interface GlyphOption<Value> extends Option<Value> {
  /** Without an icon, `value` is drawn as an emoji. */
  icon?: LucideIcon;
  /** Draws `value` in the app's typeface, for a letter or a digit. */
  isText?: boolean;
}

function Glyph({
  icon,
  isText,
  value,
  color,
}: GlyphOption<string> & { color: ColorName }) {
  if (icon) {
    return <Icon icon={icon} color={color} />;
  }
  if (isText) {
    return (
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    );
  }
  return <Emoji emoji={value} size={20} />;
}

/** Selects a symbol, a character or an emoji. */
export function GlyphGrid<Value extends string>(
  props: OptionGroupProps<Value, GlyphOption<Value>>
) {
  return (
    <OptionGrid
      {...props}
      renderOption={(option, isSelected) => (
        <Box
          flex={1}
          alignItems="center"
          justifyContent="center"
          borderRadius="button"
          borderWidth={2}
          borderColor={isSelected ? 'accent' : 'surface'}
          backgroundColor={isSelected ? 'accentSurface' : 'surface'}
        >
          <Glyph {...option} color={isSelected ? 'accent' : 'textSecondary'} />
        </Box>
      )}
    />
  );
}
