import { Chip, ChipGroup } from '@tiledrop/ui';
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
    <ChipGroup
      label={label}
      options={references.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedId}
      onChange={onSelect}
    >
      <Chip icon={Plus} label={createLabel} onPress={onCreate} />
    </ChipGroup>
  );
}
