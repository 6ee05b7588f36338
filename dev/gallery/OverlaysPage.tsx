import {
  Box,
  Button,
  ButtonRow,
  ConfirmSheet,
  Dialog,
  MenuSheet,
  Screen,
  Sheet,
  TextField,
  useShowToast,
} from '@tiledrop/ui';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { FileListSheet } from './FileListSheet';
import type { PageProps } from './page';

const overlayNames = ['List sheet', 'Tall sheet', 'Menu', 'Dialog'] as const;

function RenameForm({ onDone }: { onDone: () => void }) {
  const [name, setName] = useState('Study');
  return (
    <>
      <TextField
        autoFocus
        label="Name"
        value={name}
        onChangeText={setName}
        characterLimit={40}
      />
      <ButtonRow>
        <Button variant="neutral" label="Cancel" onPress={onDone} />
        <Button label="Save" onPress={onDone} />
      </ButtonRow>
    </>
  );
}

export function OverlaysPage({ header }: PageProps) {
  const showToast = useShowToast();
  const [openName, setOpenName] = useState<(typeof overlayNames)[number]>();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeOverlay = () => setOpenName(undefined);

  const showLinkToast = () =>
    showToast({
      tone: 'success',
      message: 'Link copied',
      detail: 'drop.example/x7Kp2Qa',
    });

  return (
    <Screen
      header={header}
      footer={<Button label="Toast" onPress={showLinkToast} />}
    >
      <Box gap="s">
        {overlayNames.map((name) => (
          <Button
            key={name}
            variant="neutral"
            label={name}
            onPress={() => setOpenName(name)}
          />
        ))}
      </Box>
      <FileListSheet
        isOpen={openName === 'List sheet'}
        onClose={closeOverlay}
      />
      <Sheet
        isOpen={openName === 'Tall sheet'}
        onClose={closeOverlay}
        size="tall"
        title="Send 3 items to…"
        hasCloseButton
      >
        <Button
          variant="tonal"
          label="Open a second sheet"
          onPress={() => setIsConfirming(true)}
        />
      </Sheet>
      <MenuSheet
        isOpen={openName === 'Menu'}
        onClose={closeOverlay}
        title="Study"
        items={[
          {
            title: 'Rename',
            icon: Pencil,
            onPress: () => setOpenName('Dialog'),
          },
          {
            title: 'Delete',
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <Dialog
        isOpen={openName === 'Dialog'}
        onClose={closeOverlay}
        title="Rename grid"
      >
        <RenameForm onDone={closeOverlay} />
      </Dialog>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => setIsConfirming(false)}
        isDestructive
        icon={Trash}
        title="Delete “Study”?"
        message="Its 5 tiles and 3 stashed files will be deleted from this phone."
        confirmLabel="Delete grid"
        cancelLabel="Keep it"
      />
    </Screen>
  );
}
