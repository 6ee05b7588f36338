import { Box, IconButton, ListRow } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { Size } from '../../models/image';
import { formatSize, type ResizePreset } from '../../models/preset';
import { hasCustomName } from '../../models/presetForm';

const SHAPE_SIZE = 32;
const MIN_SIDE_LENGTH = 6;

function AspectRatioShape({ width, height }: Size) {
  const scale = SHAPE_SIZE / Math.max(width, height);
  return (
    <Box width={SHAPE_SIZE} alignItems="center">
      <Box
        width={Math.max(MIN_SIDE_LENGTH, width * scale)}
        height={Math.max(MIN_SIDE_LENGTH, height * scale)}
        borderWidth={2}
        borderColor="accent"
        backgroundColor="accentSurface"
        style={{ borderRadius: 5 }}
      />
    </Box>
  );
}

interface PresetRowProps {
  preset: ResizePreset;
  onEdit: () => void;
  onDelete: () => void;
}

export function PresetRow({ preset, onEdit, onDelete }: PresetRowProps) {
  const { t } = useTranslation();
  const mode = t(
    preset.keepAspect ? 'settings.presets.fitted' : 'settings.presets.exact'
  );
  return (
    <ListRow
      leading={<AspectRatioShape width={preset.width} height={preset.height} />}
      title={preset.name}
      subtitle={
        hasCustomName(preset) ? `${formatSize(preset)} · ${mode}` : mode
      }
      onPress={onEdit}
      actions={
        <IconButton
          icon={Trash}
          color="textMuted"
          label={t('settings.presets.delete.label', { name: preset.name })}
          onPress={onDelete}
        />
      }
    />
  );
}
