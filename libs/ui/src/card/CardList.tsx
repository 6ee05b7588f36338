import { Children, Fragment, isValidElement } from 'react';

import type { BoxProps } from '../box/Box';
import { Divider } from '../divider/Divider';
import { Card } from './Card';

/** Renders a card with a divider between its direct children. */
export function CardList({ children, ...boxProps }: BoxProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card paddingVertical="none" {...boxProps}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
