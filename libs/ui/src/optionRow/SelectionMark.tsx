import Check from 'lucide-react-native/icons/check';

import { Box } from '../box/Box';
import { Icon } from '../icon/Icon';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox';
  isSelected: boolean;
}

/** Draws a radio button or checkbox. The enclosing control holds the role. */
export function SelectionMark({ kind, isSelected }: SelectionMarkProps) {
  return (
    <Box
      width={22}
      height={22}
      alignItems="center"
      justifyContent="center"
      borderRadius={kind === 'radio' ? 'full' : 'checkbox'}
      borderWidth={1.5}
      borderColor={isSelected ? 'accent' : 'textMuted'}
      backgroundColor={isSelected ? 'accent' : 'transparent'}
    >
      {isSelected && kind === 'checkbox' && (
        <Icon icon={Check} color="onAccent" size={16} />
      )}
      {isSelected && kind === 'radio' && (
        <Box
          width={8}
          height={8}
          borderRadius="full"
          backgroundColor="onAccent"
        />
      )}
    </Box>
  );
}
