import {
  CardListCell,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  useContentStyle,
} from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { PresetDialog } from '../../components/PresetDialog';
import { ACTION_ICONS } from '../../components/tileSymbols';
import { usePresetStore } from '../../hooks/storeHooks';
import type { ResizePreset } from '../../models/preset';
import type { ScreenProps } from '../../navigation/routes';
import { DeletePresetSheet } from './DeletePresetSheet';
import { PresetRow } from './PresetRow';

export function PresetsScreen({ navigation }: ScreenProps<'Presets'>) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const presets = usePresetStore((state) => state.presets);
  const [isCreating, setIsCreating] = useState(false);
  const [presetToEdit, setPresetToEdit] = useState<ResizePreset | null>(null);
  const [presetToDelete, setPresetToDelete] = useState<ResizePreset | null>(
    null
  );
  const createAction = {
    label: t('settings.presets.new'),
    onPress: () => setIsCreating(true),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('settings.presets.title')}
          onBack={navigation.goBack}
          actions={
            presets.length > 0 && (
              <IconButton icon={Plus} iconSize={24} {...createAction} />
            )
          }
        />
      }
    >
      <FlatList
        data={presets}
        contentContainerStyle={contentStyle}
        renderItem={({ item, index }) => (
          <CardListCell
            isFirst={index === 0}
            isLast={index === presets.length - 1}
          >
            <PresetRow
              preset={item}
              onEdit={() => setPresetToEdit(item)}
              onDelete={() => setPresetToDelete(item)}
            />
          </CardListCell>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={ACTION_ICONS.resizeImage}
            title={t('settings.presets.emptyTitle')}
            message={t('settings.presets.emptyMessage')}
            action={createAction}
          />
        }
      />
      <PresetDialog isOpen={isCreating} onClose={() => setIsCreating(false)} />
      <PresetDialog
        isOpen={presetToEdit !== null}
        preset={presetToEdit}
        onClose={() => setPresetToEdit(null)}
      />
      <DeletePresetSheet
        preset={presetToDelete}
        onClose={() => setPresetToDelete(null)}
      />
    </Screen>
  );
}
