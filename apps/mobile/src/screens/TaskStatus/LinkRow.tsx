import {
  Box,
  IconButton,
  PressableBox,
  sizes,
  Text,
  type BoxProps,
} from '@tiledrop/ui';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { useHistoryStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import type { Link, LinkFormat } from '../../models/link';

interface LinkRowProps extends BoxProps {
  link: Link;
  /** Identifies a link without a title, as the address that was shortened. */
  sourceName: string;
  format: LinkFormat;
  onOpenMenu: () => void;
}

export function LinkRow({
  link,
  sourceName,
  format,
  onOpenMenu,
  ...boxProps
}: LinkRowProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const copyLinks = useHistoryStore((state) => state.copyLinks);
  const displayUrl = link.url.replace(/^https?:\/\//, '');

  return (
    <Box flexDirection="row" alignItems="center" {...boxProps}>
      <PressableBox
        accessibilityHint={t('tasks.links.optionsHint')}
        onPress={onOpenMenu}
        flex={1}
        justifyContent="center"
        minHeight={sizes.touchTarget}
        paddingVertical="s"
      >
        <Text
          variant="label"
          color="accent"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {displayUrl}
        </Text>

        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {link.title ?? sourceName}
        </Text>
      </PressableBox>
      <IconButton
        icon={Copy}
        iconSize={18}
        color="accent"
        label={t('tasks.links.copyUrl', { url: displayUrl })}
        onPress={() => runAction(() => copyLinks([link], format))}
      />
    </Box>
  );
}
