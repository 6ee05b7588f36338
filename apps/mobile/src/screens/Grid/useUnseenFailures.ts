import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import type { Task } from '../../models/task';

export type UnseenFailures = ReturnType<typeof useUnseenFailures>;

/** Collects the tasks that have failed since Task Status was last open. */
export function useUnseenFailures() {
  const { queue } = useRuntime();
  const [failedTasks, setFailedTasks] = useState<Task[]>([]);
  const isTaskStatusOpen = useNavigationState(
    ({ routes }) => routes.at(-1)?.name === 'TaskStatus'
  );
  if (isTaskStatusOpen && failedTasks.length > 0) setFailedTasks([]);

  useEffect(
    () =>
      queue.onTaskEnded((task) => {
        if (task.state === 'failed')
          setFailedTasks((tasks) => [...tasks, task]);
      }),
    [queue]
  );

  return { failedTasks, dismissFailures: () => setFailedTasks([]) };
}
