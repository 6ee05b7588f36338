import {
  Box,
  Button,
  ButtonRow,
  EmptyState,
  FileRow,
  IconButton,
  ListSheet,
  Thumbnail,
  tileColors,
  useShowToast,
} from '@tiledrop/ui';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useSamplePress } from './page';

const sampleNames = Array.from(
  { length: 500 },
  (_, index) => `Invoice ${index + 1}.pdf`
);

interface DraggableFileRowProps {
  name: string;
  onDragChange: (isDragging: boolean) => void;
}

function DraggableFileRow({ name, onDragChange }: DraggableFileRowProps) {
  const onPress = useSamplePress();
  const gesture = usePanGesture({
    activateAfterLongPress: 250,
    runOnJS: true,
    onActivate: () => onDragChange(true),
    onDeactivate: () => onDragChange(false),
  });
  return (
    <FileRow
      name={name}
      detail="212 KB · 1 hour ago"
      thumbnail={
        <GestureDetector gesture={gesture}>
          <Box collapsable={false}>
            <Thumbnail icon={FileText} color={tileColors.red} />
          </Box>
        </GestureDetector>
      }
      actions={
        <IconButton icon={Share2} label={`Share ${name}`} onPress={onPress} />
      }
    />
  );
}

export function FileListSheet(props: { isOpen: boolean; onClose: () => void }) {
  const onPress = useSamplePress();
  const showToast = useShowToast();
  const [isDragging, setIsDragging] = useState(false);
  const [names, setNames] = useState(sampleNames);

  const clearNames = () => {
    setNames([]);
    showToast({
      message: 'Shelf cleared',
      action: { label: 'Undo', onPress: () => setNames(sampleNames) },
    });
  };

  return (
    <ListSheet
      {...props}
      size="half"
      title="Work shelf"
      subtitle={`${names.length} items`}
      headerAction={
        <Button
          variant="tonal"
          size="small"
          icon={Layers}
          label="Pop out"
          onPress={onPress}
        />
      }
      items={names}
      getItemKey={(name) => name}
      renderItem={(name) => (
        <DraggableFileRow name={name} onDragChange={setIsDragging} />
      )}
      isLowered={isDragging}
      emptyState={
        <EmptyState
          icon={Layers}
          title="Nothing stashed"
          message="Drop items on the shelf to keep them at hand."
        />
      }
      footer={
        names.length > 0 && (
          <ButtonRow>
            <Button
              variant="neutral"
              size="medium"
              icon={CheckCheck}
              label="Select"
              onPress={onPress}
            />
            <Button
              variant="destructiveNeutral"
              size="medium"
              icon={Trash}
              label="Clear all"
              onPress={clearNames}
            />
          </ButtonRow>
        )
      }
    />
  );
}
