import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme/theme';
import type { SheetProps } from './sheetProps';

/** Returns the props that keep a sheet's content clear of its edges and footer. */
export function useScrollableProps({ footer }: SheetProps) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    enableFooterMarginAdjustment: Boolean(footer),
    contentContainerStyle: {
      paddingHorizontal: spacing.gutter,
      paddingBottom: footer ? 0 : insets.bottom + spacing.m,
    },
  };
}
