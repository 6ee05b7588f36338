import { Box, Tag, Text } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { hasPaidStep } from '../../actions/chain';
import { TileIcon } from '../../components/TileIcon';
import type { TileDraft } from '../../models/tile';

export function TilePreview({ draft }: { draft: TileDraft }) {
  const { t } = useTranslation();
  const label = draft.label.trim();

  return (
    <Box
      accessible
      alignItems="center"
      gap="xs"
      paddingTop="xs"
      testID="tile-preview"
    >
      <TileIcon tile={draft} size={88} />
      <Box flexDirection="row" alignItems="center" gap="s" maxWidth="100%">
        <Text
          color={label ? 'textSecondary' : 'textMuted'}
          numberOfLines={1}
          flexShrink={1}
        >
          {label || t('editor.untitled')}
        </Text>
        {hasPaidStep(draft.steps) && <Tag label={t('common.pro')} />}
      </Box>
    </Box>
  );
}
