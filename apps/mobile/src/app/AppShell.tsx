import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { OverlayHost, useTheme } from '@tiledrop/ui';
import { useMemo, useState } from 'react';

import { DragPreview } from '../components/drag/DragPreview';
import { DragProvider } from '../components/drag/DragProvider';
import { useServices } from '../hooks/useRuntime';
import { navigationRef } from '../navigation/navigationRef';
import { RootNavigator } from '../navigation/Root.navigator';
import { useNavigationRequests } from '../navigation/useNavigationRequests';
import { FloatingShelf } from '../screens/FloatingShelf/FloatingShelf';
import { ShareEntrySheet } from '../screens/ShareEntry/ShareEntrySheet';
import { ShelfSheet } from '../screens/Shelf/ShelfSheet';
import { ShortcutProvider } from './ShortcutProvider';

/** Stacks the screens and the layers above them, from back to front. */
export function AppShell() {
  const { lifecycle } = useServices();
  const { background } = useTheme().colors;
  const [isNavigatorReady, setIsNavigatorReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background]
  );
  useNavigationRequests(isNavigatorReady);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        setIsNavigatorReady(true);
        lifecycle.hideSplashScreen();
      }}
    >
      <ShortcutProvider>
        <DragProvider>
          <OverlayHost>
            <RootNavigator />
            <FloatingShelf />
            <ShelfSheet />
            <ShareEntrySheet />
          </OverlayHost>
          <DragPreview />
        </DragProvider>
      </ShortcutProvider>
    </NavigationContainer>
  );
}
