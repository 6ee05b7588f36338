import { DashedArea, Sheet } from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../components/ActionRow';
import type { ActionType } from '../../models/step';

interface AddStepButtonProps {
  actionTypes: readonly ActionType[];
  onSelect: (type: ActionType) => void;
}

export function AddStepButton({ actionTypes, onSelect }: AddStepButtonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectAction(type: ActionType) {
    setIsSheetOpen(false);
    onSelect(type);
  }

  return (
    <>
      {actionTypes.length > 0 && (
        <DashedArea
          icon={Plus}
          label={t('editor.steps.add')}
          flexDirection="row"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.steps.add')}
        subtitle={t('editor.steps.addHint')}
        hasCloseButton
      >
        {actionTypes.map((type) => (
          <ActionRow
            key={type}
            type={type}
            onPress={() => selectAction(type)}
          />
        ))}
      </Sheet>
    </>
  );
}
