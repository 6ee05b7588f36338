import { IconButton } from '@tiledrop/ui';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { DeleteSheet, type DeletionProps } from './DeleteSheet';

/** Renders an editor's header button that deletes after a confirmation. */
export function DeleteButton(props: DeletionProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        iconSize={22}
        color="error"
        label={props.confirmLabel}
        onPress={() => setIsSheetOpen(true)}
      />
      <DeleteSheet
        {...props}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
