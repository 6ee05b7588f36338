import type { Task } from '../../models/task';
import type { ItemResult } from '../../models/taskItem';

/** Identifies the open sheet and its subject. */
export interface TaskSheet {
  type: 'linkMenu' | 'qrCode' | 'deleteLinks' | 'hostKey';
  task: Task;
  /** Narrows the subject from the whole task to one of its items. */
  item?: ItemResult;
}

/** Returns what a deletion removes from the server, and for how many items. */
export function getDeletionScope({ task, item }: TaskSheet) {
  const hasImages = task.steps.some(({ type }) => type === 'imageHost');
  return {
    kind: hasImages ? 'image' : 'link',
    count: item ? Number(item.isDeletable) : (task.result?.deletableCount ?? 0),
  } as const;
}
