import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { ConfirmSheet } from '@tiledrop/ui';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

interface DiscardChangesSheetProps {
  hasChanges: boolean;
  /** Runs when the screen is removed, with or without the question. */
  onLeave?: () => void;
}

/** Asks before its screen is removed with unsaved changes. */
export function DiscardChangesSheet({
  hasChanges,
  onLeave,
}: DiscardChangesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  );

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (hasChanges || !onLeave) return undefined;
    return navigation.addListener('beforeRemove', onLeave);
  }, [hasChanges, navigation, onLeave]);

  function discardChanges() {
    setBlockedAction(null);
    onLeave?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={PencilOff}
      title={t('editor.discard.title')}
      message={t('editor.discard.message')}
      confirmLabel={t('editor.discard.confirm')}
      cancelLabel={t('editor.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
    />
  );
}
