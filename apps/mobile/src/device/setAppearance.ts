import { Appearance } from 'react-native';

import type { Services } from '../services/services';

export const setAppearance: Services['setAppearance'] = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
