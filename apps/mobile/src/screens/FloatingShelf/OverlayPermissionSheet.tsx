import { ConfirmSheet } from '@tiledrop/ui';
import { useTranslation } from 'react-i18next';

import { useActiveGridId, useShelfSummary } from '../../hooks/selectorHooks';
import { useFloatingShelfStore } from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';
import { BubbleIllustration } from './BubbleIllustration';

/** Explains the bubble before Android asks for the overlay permission. */
export function OverlayPermissionSheet() {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const { itemCount } = useShelfSummary(useActiveGridId());
  const { isOverlayHintVisible, requestOverlayPermission, dismissOverlayHint } =
    useFloatingShelfStore((state) => state);

  return (
    <ConfirmSheet
      isOpen={isOverlayHintVisible}
      onClose={dismissOverlayHint}
      title={t('shelf.overlayPermission.title')}
      message={t('shelf.overlayPermission.message')}
      confirmLabel={t('shelf.overlayPermission.confirm')}
      cancelLabel={t('shelf.overlayPermission.cancel')}
      onConfirm={() => runAction(requestOverlayPermission)}
    >
      <BubbleIllustration itemCount={itemCount} />
    </ConfirmSheet>
  );
}
