import { ListRow } from '@tiledrop/ui';

import { buildTileDraft } from '../../actions/tileDefaults';
import { TileIcon } from '../../components/TileIcon';
import { useStepReferences } from '../../hooks/selectorHooks';
import type { InstalledApp } from '../../services/launcherService';

interface AppRowProps {
  app: InstalledApp;
  onPress: () => void;
}

export function AppRow({ app, onPress }: AppRowProps) {
  const draft = buildTileDraft({ kind: 'app', ...app }, useStepReferences());
  return (
    <ListRow
      leading={<TileIcon tile={draft} size={40} />}
      title={app.label}
      titleVariant="bodyStrong"
      onPress={onPress}
    />
  );
}
