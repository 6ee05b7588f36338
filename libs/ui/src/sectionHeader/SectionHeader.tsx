import { Text } from '../text/Text';

interface SectionHeaderProps {
  title: string;
  /** Removes the margin that separates the section from the previous one. */
  isFirst?: boolean;
}

export function SectionHeader({ title, isFirst = false }: SectionHeaderProps) {
  return (
    <Text
      role="heading"
      variant="overline"
      marginTop={isFirst ? 'none' : 'gutter'}
      marginBottom="s"
    >
      {title}
    </Text>
  );
}
