import { Box, Icon, Text } from '@tiledrop/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';

import { describeItemResult } from '../../i18n/taskText';
import type { LinkFormat } from '../../models/link';
import type { ItemResult } from '../../models/taskItem';
import { LinkRow } from './LinkRow';

const STATE_ICONS = {
  succeeded: { icon: CircleCheck, color: 'success' },
  skipped: { icon: CircleMinus, color: 'warning' },
  failed: { icon: CircleAlert, color: 'error' },
  pending: { icon: CircleDashed, color: 'textMuted' },
  cancelled: { icon: CircleX, color: 'textMuted' },
} as const;

interface ItemResultRowProps {
  item: ItemResult;
  linkFormat: LinkFormat;
  onOpenLinkMenu: () => void;
}

export function ItemResultRow({
  item,
  linkFormat,
  onOpenLinkMenu,
}: ItemResultRowProps) {
  return (
    <Box flexDirection="row" alignItems="center" gap="m">
      <Icon {...STATE_ICONS[item.state]} />
      <Box flex={1}>
        {(!item.link || item.state !== 'succeeded') && (
          <Text variant="detail" color="text" paddingVertical="l">
            {describeItemResult(item)}
          </Text>
        )}
        {item.link && (
          <LinkRow
            link={item.link}
            sourceName={item.sourceName}
            format={linkFormat}
            onOpenMenu={onOpenLinkMenu}
            marginEnd="outset"
          />
        )}
      </Box>
    </Box>
  );
}
