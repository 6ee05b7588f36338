import {
  CardList,
  fontAssets,
  ListRow,
  Screen,
  ScreenHeader,
} from '@tiledrop/ui';
import { useFonts } from 'expo-font';
import { useState } from 'react';

import { FeedbackPage } from './FeedbackPage';
import { FormsPage } from './FormsPage';
import { GalleryProviders } from './GalleryProviders';
import { ListsPage } from './ListsPage';
import { OverlaysPage } from './OverlaysPage';
import { TilesPage } from './TilesPage';

const pages = [
  { title: 'Tiles', Component: TilesPage },
  { title: 'Lists', Component: ListsPage },
  { title: 'Forms', Component: FormsPage },
  { title: 'Feedback', Component: FeedbackPage },
  { title: 'Overlays', Component: OverlaysPage },
];

/** Shows every component of `@tiledrop/ui` in the system's colour scheme. */
export function Gallery() {
  const [areFontsLoaded] = useFonts(fontAssets);
  const [activePage, setActivePage] = useState<(typeof pages)[number]>();

  if (!areFontsLoaded) {
    return null;
  }
  return (
    <GalleryProviders>
      {activePage ? (
        <activePage.Component
          header={
            <ScreenHeader
              title={activePage.title}
              onBack={() => setActivePage(undefined)}
            />
          }
        />
      ) : (
        <Screen header={<ScreenHeader title="Component gallery" />}>
          <CardList>
            {pages.map((page) => (
              <ListRow
                key={page.title}
                title={page.title}
                onPress={() => setActivePage(page)}
              />
            ))}
          </CardList>
        </Screen>
      )}
    </GalleryProviders>
  );
}
