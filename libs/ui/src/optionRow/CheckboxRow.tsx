import { ListRow, type ListRowProps } from '../listRow/ListRow';
import { SelectionMark } from './SelectionMark';

interface CheckboxRowProps extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  isChecked,
  onChange,
  ...rowProps
}: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      titleVariant="body"
      onPress={() => onChange(!isChecked)}
      trailing={<SelectionMark kind="checkbox" isSelected={isChecked} />}
      {...rowProps}
    />
  );
}
