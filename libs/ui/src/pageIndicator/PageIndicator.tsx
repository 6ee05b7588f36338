import { Box } from '../box/Box';

const MAX_DOT_COUNT = 9;

interface PageIndicatorProps {
  pageCount: number;
  activeIndex: number;
}

/** Draws a decorative dot for each of the pages around `activeIndex`. */
export function PageIndicator({ pageCount, activeIndex }: PageIndicatorProps) {
  const dotCount = Math.min(pageCount, MAX_DOT_COUNT);
  const firstIndex = Math.min(
    Math.max(activeIndex - Math.floor(dotCount / 2), 0),
    pageCount - dotCount
  );
  const pageIndexes = Array.from(
    { length: dotCount },
    (_, offset) => firstIndex + offset
  );

  return (
    <Box aria-hidden flexDirection="row" gap="xs" height={6}>
      {pageIndexes.map((index) => (
        <Box
          key={index}
          width={index === activeIndex ? 18 : 6}
          borderRadius="full"
          backgroundColor={index === activeIndex ? 'accent' : 'divider'}
        />
      ))}
    </Box>
  );
}
