/** Holds a message for a toast. */
export interface Notice {
  tone: 'success' | 'error' | 'info';
  message: string;
  /** The task that the notice reports on, if any. */
  taskId?: string;
}
