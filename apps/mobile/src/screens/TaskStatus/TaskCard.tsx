import { Box, Card, ListRow, useIsLargeText, useTheme } from '@tiledrop/ui';
import { Children, type ReactNode } from 'react';

import { TileIcon } from '../../components/TileIcon';
import { describeTaskTitle } from '../../i18n/taskText';
import type { Task } from '../../models/task';

const ICON_SIZE = 40;

interface TaskCardProps {
  task: Task;
  status: ReactNode;
  actions: ReactNode;
  children?: ReactNode;
}

export function TaskCard({ task, status, actions, children }: TaskCardProps) {
  const { spacing } = useTheme();
  // Enlarged text needs the width that the icon takes.
  const isLargeText = useIsLargeText();
  const indent = isLargeText ? 0 : ICON_SIZE + spacing.m;
  const tile = { ...task.appearance, steps: task.steps };

  return (
    <Card paddingVertical="none" marginBottom="s" testID="task">
      <ListRow
        leading={!isLargeText && <TileIcon tile={tile} size={ICON_SIZE} />}
        title={describeTaskTitle(task)}
        subtitle={status}
        actions={actions}
      />
      {Children.toArray(children).length > 0 && (
        <Box gap="xs" paddingBottom="m" style={{ marginStart: indent }}>
          {children}
        </Box>
      )}
    </Card>
  );
}
