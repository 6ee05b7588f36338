import { ListRow, type ListRowProps } from '../listRow/ListRow';
import { SelectionMark } from './SelectionMark';

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleVariant="body"
      trailing={<SelectionMark kind="radio" isSelected={isSelected} />}
      {...rowProps}
    />
  );
}
