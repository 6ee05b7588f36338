import { buildTaskListRows } from './taskListRows';

afterEach(() => jest.useRealTimers());

test('starts a section for the active tasks and for each local day', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 41) });
  const endedTasks = [
    { id: 'b', endedAt: new Date(2027, 0, 8, 9, 38).getTime() },
    { id: 'c', endedAt: new Date(2027, 0, 8, 0, 1).getTime() },
    { id: 'd', endedAt: new Date(2027, 0, 7, 23, 59).getTime() },
  ];

  const rows = buildTaskListRows(['a'], endedTasks);

  expect(rows.map((row) => row.title ?? row.taskId ?? row.task.id)).toEqual([
    'In progress',
    'a',
    'Today',
    'b',
    'c',
    'Yesterday',
    'd',
  ]);
});
