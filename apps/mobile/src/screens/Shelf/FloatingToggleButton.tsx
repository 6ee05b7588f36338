import { Button } from '@tiledrop/ui';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import { useTranslation } from 'react-i18next';

import {
  useFloatingShelfStore,
  useSettingsStore,
} from '../../hooks/storeHooks';
import { useRunAction } from '../../hooks/useRunAction';

export function FloatingToggleButton({ onFloat }: { onFloat: () => void }) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const isFloating = useSettingsStore((state) => state.isShelfFloating);
  const setShelfFloating = useFloatingShelfStore(
    (state) => state.setShelfFloating
  );

  function toggleFloating() {
    if (!isFloating) onFloat();
    void runAction(() => setShelfFloating(!isFloating));
  }

  return (
    <Button
      variant="tonal"
      size="small"
      icon={PictureInPicture}
      label={t(isFloating ? 'shelf.popIn' : 'shelf.popOut')}
      onPress={toggleFloating}
    />
  );
}
