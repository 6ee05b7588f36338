import { UiProvider } from '@tiledrop/ui';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '../hooks/storeHooks';
import { useServices } from '../hooks/useRuntime';

/** Applies the appearance setting to the theme and to the system's views. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { setAppearance } = useServices();
  const appearance = useSettingsStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const labels = useMemo(
    () => ({
      back: t('common.back'),
      close: t('common.close'),
      clearSearch: t('common.clearSearch'),
      showSecret: t('common.showSecret'),
      hideSecret: t('common.hideSecret'),
    }),
    [t]
  );

  useEffect(() => {
    setAppearance(appearance);
  }, [appearance, setAppearance]);

  return (
    <UiProvider colorScheme={colorScheme} labels={labels}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </UiProvider>
  );
}
