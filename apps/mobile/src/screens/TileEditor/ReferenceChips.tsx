import { Box, Chip } from '@tiledrop/ui';
import Plus from 'lucide-react-native/icons/plus';

interface ReferenceChipsProps {
  label: string;
  references: readonly { id: string; name: string }[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  createLabel: string;
  onCreate: () => void;
}

/** Selects a preset or a destination, and offers to create another. */
export function ReferenceChips({
  label,
  references,
  selectedId,
  onSelect,
  createLabel,
  onCreate,
}: ReferenceChipsProps) {
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      flexDirection="row"
      flexWrap="wrap"
      columnGap="s"
    >
      {references.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      <Chip icon={Plus} label={createLabel} onPress={onCreate} />
    </Box>
  );
}
