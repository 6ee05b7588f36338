import {
  Box,
  Dialog,
  Divider,
  EmptyState,
  ListRow,
  Spinner,
  Thumbnail,
  useContentStyle,
} from '@tiledrop/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Globe from 'lucide-react-native/icons/globe';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { useInstalledAppStore } from '../../hooks/storeHooks';
import { logUnexpectedError } from '../../services/failures';
import type { InstalledApp } from '../../services/launcherService';
import { filterApps } from '../../stores/installedAppStore';
import { AppRow } from './AppRow';
import { CustomLinkForm } from './CustomLinkForm';

interface AppListProps {
  query: string;
  onSelect: (app: InstalledApp) => void;
}

export function AppList({ query, onSelect }: AppListProps) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const apps = useInstalledAppStore((state) => state.apps);
  const loadApps = useInstalledAppStore((state) => state.loadApps);
  const [hasFailed, setHasFailed] = useState(false);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);

  // Runs on mount, and again when a retry clears `hasFailed`.
  useEffect(() => {
    if (hasFailed) return;
    loadApps().catch((error: unknown) => {
      logUnexpectedError(error);
      setHasFailed(true);
    });
  }, [hasFailed, loadApps]);

  function renderPlaceholder() {
    if (apps) {
      // The box keeps the message at the top, clear of the keyboard.
      return (
        <Box>
          <EmptyState
            icon={SearchX}
            title={t('editor.add.apps.emptyTitle')}
            message={t('editor.add.apps.emptyMessage')}
          />
        </Box>
      );
    }
    return hasFailed ? (
      <EmptyState
        icon={CircleAlert}
        tone="error"
        message={t('editor.add.apps.loadFailed')}
        action={{
          label: t('common.retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    ) : (
      <Box flexGrow={1} alignItems="center" justifyContent="center">
        <Spinner label={t('common.loading')} />
      </Box>
    );
  }

  return (
    <>
      <FlatList
        data={filterApps(apps ?? [], query)}
        keyExtractor={({ appPackage }) => appPackage}
        renderItem={({ item }) => (
          <AppRow app={item} onPress={() => onSelect(item)} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <ListRow
              leading={<Thumbnail icon={Globe} size={40} />}
              title={t('editor.add.apps.customLink')}
              subtitle={t('editor.add.apps.customLinkHint')}
              onPress={() => setIsDialogOpen(true)}
            />
            <Divider />
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={contentStyle}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={closeDialog}
        title={t('editor.add.apps.customLink')}
      >
        <CustomLinkForm
          onSubmit={(app) => {
            closeDialog();
            onSelect(app);
          }}
          onCancel={closeDialog}
        />
      </Dialog>
    </>
  );
}
