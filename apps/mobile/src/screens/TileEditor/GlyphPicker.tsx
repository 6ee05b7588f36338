import { Box, GlyphGrid, IconButton, sizes, useTheme } from '@tiledrop/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const CELL_WIDTH = sizes.touchTarget + 2;

interface GlyphPickerProps extends ComponentProps<typeof GlyphGrid<string>> {
  expandLabel: string;
  /** Follows the options once they are expanded. */
  children?: ReactNode;
}

/** Shows one row of options, with the selected one, until it is expanded. */
export function GlyphPicker({
  expandLabel,
  children,
  ...gridProps
}: GlyphPickerProps) {
  const { spacing } = useTheme();
  const { width } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExpanded) {
    return (
      <>
        <GlyphGrid {...gridProps} />
        {children}
      </>
    );
  }

  const rowWidth = Math.min(width, sizes.maxContentWidth) - 2 * spacing.gutter;
  const rowOptions = gridProps.options.slice(
    0,
    Math.floor(rowWidth / CELL_WIDTH) - 1
  );
  const selectedOption = gridProps.options.find(
    ({ value }) => value === gridProps.value
  );
  if (selectedOption && !rowOptions.includes(selectedOption)) {
    rowOptions.splice(-1, 1, selectedOption);
  }

  return (
    <Box flexDirection="row" alignItems="center" gap="xs">
      <Box flex={1}>
        <GlyphGrid {...gridProps} options={rowOptions} />
      </Box>
      <IconButton
        icon={ChevronDown}
        color="accent"
        label={expandLabel}
        onPress={() => setIsExpanded(true)}
      />
    </Box>
  );
}
