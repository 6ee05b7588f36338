import { createTestApp } from '@tiledrop/dev/testing/createTestApp';

import { describeTaskEnding } from './taskText';

test.each([
  ['2 items moved', [false, false]],
  ['2 items copied (the originals were kept)', [true, true]],
  ['2 items done', [false, true]],
])(
  'says "%s" after a move of files with isReadOnly %j',
  async (expectedText, readOnlyFlags) => {
    const { files, addTile, runTask } = await createTestApp();
    const tile = await addTile({
      type: 'move',
      targetUri: files.addDirectory('Archive').uri,
    });

    const task = await runTask(
      tile,
      readOnlyFlags.map((isReadOnly) =>
        files.addFile({ name: 'a.pdf', isReadOnly })
      )
    );

    expect(describeTaskEnding(task)).toBe(expectedText);
  }
);
