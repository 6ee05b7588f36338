import { Icon, IconButton, PressableBox, sizes, Text } from '@tiledrop/ui';
import Layers from 'lucide-react-native/icons/layers';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useShelfSummary } from '../../hooks/selectorHooks';
import { useFloatingShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

interface PanelButtonsProps {
  gridId: string;
  isCollapsed: boolean;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

export function PanelButtons({
  gridId,
  isCollapsed,
  onCollapsedChange,
}: PanelButtonsProps) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { itemCount } = useShelfSummary(gridId);
  const setShelfFloating = useFloatingShelfStore(
    (state) => state.setShelfFloating
  );

  if (isCollapsed) {
    return (
      <PressableBox
        aria-label={t('shelf.floating.expand', { count: itemCount })}
        onPress={() => onCollapsedChange(false)}
        flexDirection="row"
        alignItems="center"
        gap="s"
        minHeight={sizes.touchTarget}
        paddingStart="s"
        paddingEnd="l"
      >
        <Icon icon={Layers} color="accent" />
        <Text variant="control">{itemCount}</Text>
      </PressableBox>
    );
  }
  return (
    <>
      <IconButton
        icon={Minus}
        iconSize={18}
        label={t('shelf.floating.collapse')}
        onPress={() => onCollapsedChange(true)}
      />
      <IconButton
        icon={X}
        iconSize={18}
        label={t('shelf.floating.close')}
        onPress={() => runAction(() => setShelfFloating(false))}
      />
    </>
  );
}
