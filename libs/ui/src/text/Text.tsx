import { createText } from '@shopify/restyle';
import { useContext, type ComponentProps } from 'react';

import type { Theme } from '../theme/theme';
import { MaxFontScaleContext } from './CompactText';

const ThemedText = createText<Theme>();

export function Text(props: ComponentProps<typeof ThemedText>) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return <ThemedText maxFontSizeMultiplier={maxFontScale} {...props} />;
}
