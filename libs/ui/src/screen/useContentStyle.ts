import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme/metrics';
import { useTheme } from '../theme/theme';

/** Returns the style of the centred column that holds a screen's content. */
export function useColumnStyle() {
  const { spacing } = useTheme();
  return {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  } as const;
}

/** Returns the `contentContainerStyle` of a screen's scroll view or list. */
export function useContentStyle({ hasFooter = false } = {}) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return {
    ...useColumnStyle(),
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter + (hasFooter ? 0 : insets.bottom),
  };
}
