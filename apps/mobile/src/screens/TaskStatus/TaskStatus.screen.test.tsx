import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { createTestApp, waitUntil } from '@tiledrop/dev/testing/createTestApp';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

import * as taskCardModule from './TaskCard';

const renderTaskStatus = (app) => renderApp({ app, route: ['TaskStatus'] });

afterEach(() => jest.restoreAllMocks());

/** Queues an SFTP upload on a phone that is offline. */
async function queueUpload() {
  const app = await createConnectedApp();
  app.device.setState({ isOnline: false });
  const tile = await app.addTile({ type: 'sftpUpload' });
  await app.submitItems(tile, [app.files.addTemporaryCopy({ name: 'a.txt' })]);
  return app;
}

/** Runs an SFTP upload whose destination has lost its secret. */
async function failUpload() {
  const app = await createConnectedApp();
  const tile = await app.addTile({ type: 'sftpUpload' });
  await app.services.secrets.deleteSecret(app.sftpDestination.secretRef);
  await app.runTask(tile, [app.files.addTemporaryCopy({ name: 'a.txt' })]);
  return app;
}

test('re-renders only the row of the task that made progress', async () => {
  const app = await createTestApp();
  const uploadFile = jest
    .spyOn(app.services.uploads, 'uploadFile')
    .mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) =>
          signal.addEventListener('abort', () => reject(signal.reason))
        )
    );
  const tile = await app.addTile({ type: 'imageHost' });
  await app.runTask(await app.addTile({ type: 'zip' }), [await app.addPhoto()]);
  const taskId = await app.submitItems(tile, [await app.addPhoto()]);
  await waitUntil(() => uploadFile.mock.calls.length === 1);
  await app.submitItems(tile, [await app.addPhoto()]);
  await waitUntil(() => uploadFile.mock.calls.length === 2);
  const renderCard = jest.spyOn(taskCardModule, 'TaskCard');
  await renderTaskStatus(app);
  expect(screen.getAllByTestId('task')).toHaveLength(3);
  renderCard.mockClear();

  await act(() => uploadFile.mock.calls[0][0].onProgress(1, 2));

  await waitFor(() => expect(renderCard).toHaveBeenCalled());
  expect(renderCard.mock.calls.map(([{ task }]) => task.id)).toEqual([taskId]);
});

test('mounts a few rows of 1,000 item results', async () => {
  const app = await createTestApp();
  const texts = Array.from({ length: 999 }, (_, index) => ({
    kind: 'text',
    text: `Note ${index}`,
  }));
  await app.runTask(await app.addTile({ type: 'convertImage' }), [
    await app.addPhoto(),
    ...texts,
  ]);
  await renderTaskStatus(app);

  await fireEvent.press(screen.getByText('Show all 1000 items'));

  await screen.findByText('Skipped Note 5: not an image');
  expect(screen.getAllByText(/^Skipped Note/).length).toBeLessThan(50);
});

test('names a failed item that follows many successes', async () => {
  const app = await createTestApp();
  const photos = await Promise.all(
    ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => app.addPhoto(name))
  );
  await app.runTask(await app.addTile({ type: 'convertImage' }), [
    ...photos,
    app.files.addFile({ name: 'damaged.jpg', mimeType: 'image/jpeg' }),
  ]);

  await renderTaskStatus(app);

  expect(screen.getByTestId('task')).toHaveTextContent(/damaged\.jpg/);
});

test('names the item that a failed task did not finish', async () => {
  await renderTaskStatus(await failUpload());

  expect(screen.getByText('a.txt')).toBeOnTheScreen();
});

test('asks before clearing a task that can be retried', async () => {
  await renderTaskStatus(await failUpload());

  await fireEvent.press(screen.getByText('Clear finished'));

  expect(
    await screen.findByText(/^1 item .* can’t be retried/)
  ).toBeOnTheScreen();
});

test('says that an upload waits for a connection', async () => {
  await renderTaskStatus(await queueUpload());

  expect(screen.getByTestId('task')).toHaveTextContent(
    /Waiting for a connection/
  );
});

test('offers Subscription for a task that the expiry locked', async () => {
  const app = await createTestApp({ isForeground: false });
  const tile = await app.addTile({ type: 'nearbyShare' });
  await app.submitItems(tile, [{ kind: 'text', text: 'Notes' }]);
  const { getRouteName } = await renderTaskStatus(app);
  await act(() => app.services.billing.setStatus('expired'));

  await fireEvent.press(await screen.findByText('Subscribe…'));

  expect(getRouteName()).toBe('Subscription');
});

test('offers the Destination Editor for a missing secret', async () => {
  const app = await renderTaskStatus(await failUpload());

  await fireEvent.press(await screen.findByText('Edit destination'));

  expect(app.getRouteName()).toBe('DestinationEditor');
});

test('offers the Tile Editor for a deleted destination', async () => {
  const app = await renderTaskStatus(await queueUpload());
  await act(() =>
    app.stores.destinations.getState().deleteDestination(app.sftpDestination.id)
  );
  await act(() => app.device.setState({ isOnline: true }));

  await fireEvent.press(await screen.findByText('Edit tile'));

  expect(app.getRouteName()).toBe('TileEditor');
});

test('ignores the second tap of a double tap on Retry, which hits Cancel', async () => {
  const app = await renderTaskStatus(await failUpload());
  const retryButton = await screen.findByLabelText(/^Retry/);
  await act(() => app.device.setState({ isOnline: false }));
  const cancelTask = jest.fn();
  await act(() => app.stores.queue.setState({ cancelTask }));
  jest.spyOn(performance, 'now').mockReturnValue(performance.now());

  await fireEvent.press(retryButton);
  await fireEvent.press(await screen.findByLabelText(/^Cancel/));

  expect(cancelTask).not.toHaveBeenCalled();
});
