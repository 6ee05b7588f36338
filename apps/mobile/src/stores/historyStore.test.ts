import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';

async function createHistoryFixture() {
  const app = await createConnectedApp();
  const linkTile = await app.addTile(
    { type: 'imageHost' },
    { type: 'shortenUrl' }
  );
  const linkTask = await app.runTask(linkTile, [
    await app.addPhoto('Émile.jpg'),
  ]);
  await app.runTask(await app.addTile({ type: 'zip' }), [await app.addPhoto()]);
  const listTaskIds = () =>
    app.stores.history.getState().tasks.map(({ id }) => id);
  return {
    ...app,
    linkTask,
    listTaskIds,
    history: app.stores.history.getState(),
  };
}

test.each(['éMILE', 'drop.example/2', 'link image'])(
  'finds a task by %j',
  async (query) => {
    const { history, linkTask, listTaskIds } = await createHistoryFixture();

    await history.searchTasks(query);

    expect(listTaskIds()).toEqual([linkTask.id]);
  }
);

test("deletes an item's image and short link with their tokens", async () => {
  const { history, linkTask, server } = await createHistoryFixture();

  await history.deleteLinks(linkTask.id, linkTask.items[0].id);

  expect(server.requests.slice(2)).toMatchObject([
    {
      method: 'DELETE',
      url: '/v1/images/1',
      headers: { authorization: 'Bearer delete-token-1' },
    },
    {
      method: 'DELETE',
      url: '/v1/links/2',
      headers: { authorization: 'Bearer delete-token-2' },
    },
  ]);
});

test('stops offering a deleted link', async () => {
  const { history, linkTask, stores } = await createHistoryFixture();

  await history.deleteLinks(linkTask.id);

  expect(stores.history.getState().tasks[1].result).toMatchObject({
    linkCount: 0,
    deletableCount: 0,
  });
});

test('keeps a link deletable when the server cannot be reached', async () => {
  const { history, linkTask, server } = await createHistoryFixture();
  server.queueReplies('drop');

  await expect(history.deleteLinks(linkTask.id)).rejects.toThrow(
    'connectionFailed'
  );

  expect(await history.getClearSummary()).toEqual({
    taskCount: 2,
    deletableCount: 1,
    deletableTaskCount: 1,
    retryableItemCount: 0,
  });
});

test('can keep the tasks with deletable links when clearing', async () => {
  const { history, linkTask, listTaskIds } = await createHistoryFixture();

  await history.clearEndedTasks({ keepDeletable: true });

  expect(listTaskIds()).toEqual([linkTask.id]);
});

test('removes the delete tokens of cleared tasks', async () => {
  const { device, history } = await createHistoryFixture();

  await history.clearEndedTasks({ keepDeletable: false });

  expect(JSON.stringify(device.getState().secrets)).not.toContain(
    'delete-token'
  );
});
