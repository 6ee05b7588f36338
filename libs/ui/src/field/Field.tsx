import type { ReactNode } from 'react';

import { Box } from '../box/Box';
import { Notice } from '../notice/Notice';
import { Text } from '../text/Text';

export interface FieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** Puts a label above any control, and a hint or an error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  return (
    <Box gap="xs">
      {label ? (
        <Text variant="label" marginBottom="xxs">
          {label}
        </Text>
      ) : null}
      <Box gap="s">{children}</Box>
      {error ? <Notice tone="error" message={error} /> : null}
      {hint && !error ? <Text variant="detail">{hint}</Text> : null}
    </Box>
  );
}
