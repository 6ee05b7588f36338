import { useIsFocused } from '@react-navigation/native';
import { Box, Button, ButtonRow, Screen } from '@tiledrop/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardChangesSheet } from '../../components/DiscardChangesSheet';
import { useFinishEditing } from '../../components/useFinishEditing';
import { useTileStore } from '../../hooks/storeHooks';
import { useKeyCapture } from '../../hooks/useKeyCapture';
import { useRunExclusiveAction } from '../../hooks/useRunExclusiveAction';
import {
  DEFAULT_SHORTEN_SHORTCUT,
  findShortcutConflict,
  formatShortcut,
  parseShortcut,
} from '../../models/shortcut';
import { getActionType, type Tile } from '../../models/tile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConflictNotice } from './ConflictNotice';
import { KeyPicker } from './KeyPicker';
import { ShortcutPreview } from './ShortcutPreview';

export function ShortcutForm({
  tile,
  header,
}: {
  tile: Tile;
  header: ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [runAction] = useRunExclusiveAction();
  const { allTiles, setShortcut } = useTileStore((state) => state);
  const [combination, setCombination] = useState(
    parseShortcut(tile.shortcut ?? '')
  );
  const [isFinished, finishEditing] = useFinishEditing(navigation.goBack);
  const shortcut = formatShortcut(combination) || null;
  const conflict =
    shortcut === null
      ? null
      : findShortcutConflict(shortcut, allTiles, tile.id);
  const isReassignment = conflict?.type === 'tile';

  useKeyCapture(useIsFocused(), setCombination);

  async function saveShortcut() {
    if (await runAction(() => setShortcut(tile.id, shortcut))) finishEditing();
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {conflict && <ConflictNotice conflict={conflict} />}
          <ButtonRow>
            <Button
              variant="neutral"
              label={t('shortcuts.editor.clear')}
              isDisabled={shortcut === null}
              onPress={() => setCombination(parseShortcut(''))}
            />
            <Button
              label={t(
                isReassignment ? 'shortcuts.editor.reassign' : 'common.save'
              )}
              isDisabled={conflict !== null && !isReassignment}
              onPress={saveShortcut}
            />
          </ButtonRow>
        </>
      }
    >
      <Box gap="l">
        <ShortcutPreview tile={tile} shortcut={shortcut} />
        <KeyPicker combination={combination} onChange={setCombination} />
        {getActionType(tile) === 'shortenUrl' &&
          shortcut !== DEFAULT_SHORTEN_SHORTCUT && (
            <Button
              variant="text"
              label={t('shortcuts.editor.useDefault', {
                shortcut: DEFAULT_SHORTEN_SHORTCUT,
              })}
              onPress={() =>
                setCombination(parseShortcut(DEFAULT_SHORTEN_SHORTCUT))
              }
            />
          )}
      </Box>
      <DiscardChangesSheet
        hasChanges={shortcut !== tile.shortcut && !isFinished}
      />
    </Screen>
  );
}
