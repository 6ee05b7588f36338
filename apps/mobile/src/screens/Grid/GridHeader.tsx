import {
  Box,
  Button,
  CompactText,
  Icon,
  IconButton,
  PageIndicator,
  PressableBox,
  sizes,
  Text,
} from '@tiledrop/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveGridId } from '../../hooks/selectorHooks';
import { useGridStore } from '../../hooks/storeHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { GridMenu } from './GridMenu';

interface GridHeaderProps {
  isEditing: boolean;
  onStartEditing: () => void;
  onStopEditing: () => void;
}

export function GridHeader({
  isEditing,
  onStartEditing,
  onStopEditing,
}: GridHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const grids = useGridStore((state) => state.grids);
  const activeGridId = useActiveGridId();
  const activeIndex = grids.findIndex(({ id }) => id === activeGridId);
  const name = grids[activeIndex]?.name ?? '';
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <CompactText>
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="space-between"
        gap="s"
        marginTop="xs"
        minHeight={sizes.control}
      >
        <PressableBox
          aria-label={t('grid.header.switchGrid', { name })}
          flexDirection="row"
          alignItems="center"
          flexShrink={1}
          gap="xs"
          minHeight={sizes.touchTarget}
          onPress={() => setIsMenuOpen(true)}
        >
          <Text variant="title" numberOfLines={1} flexShrink={1}>
            {name}
          </Text>
          <Icon icon={ChevronDown} color="textMuted" size={20} />
        </PressableBox>
        {isEditing ? (
          <Button
            size="small"
            paddingHorizontal="gutter"
            label={t('common.done')}
            onPress={onStopEditing}
          />
        ) : (
          <Box flexDirection="row" marginEnd="outset">
            <IconButton
              icon={ListChecks}
              iconSize={22}
              label={t('grid.header.tasks')}
              onPress={() => navigation.navigate('TaskStatus')}
            />
            <IconButton
              icon={Settings2}
              iconSize={22}
              label={t('grid.header.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </Box>
        )}
      </Box>
      <Box height={10}>
        {grids.length > 1 && (
          <PageIndicator pageCount={grids.length} activeIndex={activeIndex} />
        )}
      </Box>
      <GridMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        onStartEditing={onStartEditing}
      />
    </CompactText>
  );
}
