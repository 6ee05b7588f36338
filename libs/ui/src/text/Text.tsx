import { createText } from '@shopify/restyle';
import type { ComponentProps } from 'react';

import type { Theme } from '../theme/theme';

export const MAX_FONT_SCALE = 2;

const ThemedText = createText<Theme>();

export function Text(props: ComponentProps<typeof ThemedText>) {
  return <ThemedText maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}
