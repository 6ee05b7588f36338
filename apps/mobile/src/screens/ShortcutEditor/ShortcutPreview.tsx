import { Box, Card, KeyCaps, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { TileIcon } from '../../components/TileIcon';
import { splitShortcut } from '../../models/shortcut';
import type { Tile } from '../../models/tile';

export function ShortcutPreview({
  tile,
  shortcut,
}: {
  tile: Tile;
  shortcut: string | null;
}) {
  const { t } = useTranslation();
  return (
    <Card alignItems="center" gap="s">
      <TileIcon tile={tile} size={48} />
      <Box
        aria-live="polite"
        minHeight={40}
        maxWidth="100%"
        justifyContent="center"
        marginTop="xs"
      >
        {shortcut ? (
          <KeyCaps keys={splitShortcut(shortcut)} size="large" />
        ) : (
          <Text variant="heading" textAlign="center">
            {t('shortcuts.editor.prompt')}
          </Text>
        )}
      </Box>
      <Text variant="detail" textAlign="center">
        {t(
          shortcut
            ? 'shortcuts.editor.changeHint'
            : 'shortcuts.editor.promptHint'
        )}
      </Text>
    </Card>
  );
}
