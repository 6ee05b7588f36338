import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';
import { createTestImage } from '@tiledrop/dev/testing/createTestImage';

const MAX_BYTES = 20 * 1024 * 1024;

async function hostFile(app, file) {
  return app.runTask(await app.addTile({ type: 'imageHost' }), [file]);
}

test('uploads a JPEG without re-encoding it', async () => {
  const app = await createConnectedApp();
  const content = await createTestImage({ orientation: 6 });

  await hostFile(app, app.files.addFile({ name: 'a.jpg', content }));

  expect(app.server.requests[0].body.includes(content)).toBe(true);
});

test('uploads a HEIC image as the JPEG that the device makes of it', async () => {
  const app = await createConnectedApp();
  const jpeg = await app.addPhoto();
  const expectedBytes = app.files.readBytes(jpeg.uri);
  const encodeImage = jest
    .spyOn(app.services.images, 'encodeImage')
    .mockResolvedValue(jpeg.uri);

  await hostFile(
    app,
    app.files.addFile({ name: 'a.heic', content: '\0\0\0\x18ftypheic' })
  );

  expect(encodeImage.mock.calls[0][1].format).toBe('jpeg');
  expect(app.server.requests[0].body.includes(expectedBytes)).toBe(true);
});

test.each([
  [MAX_BYTES, null],
  [MAX_BYTES + 1, { code: 'imageTooLarge' }],
])(
  'ends an image of %i bytes with failure %j',
  async (byteCount, expectedFailure) => {
    const app = await createConnectedApp();
    const content = Buffer.concat([await createTestImage()], byteCount);

    const { failure } = await hostFile(
      app,
      app.files.addFile({ name: 'a.jpg', content })
    );

    expect(failure).toEqual(expectedFailure);
  }
);

test.each(['', 'Private notes'])(
  'refuses a .jpg file with content %j before uploading it',
  async (content) => {
    const app = await createConnectedApp();

    const { failure } = await hostFile(
      app,
      app.files.addFile({ name: 'a.jpg', content })
    );

    expect(failure).toEqual({ code: 'imageDamaged' });
    expect(app.server.requests).toEqual([]);
  }
);

test('mentions a skipped file beside the copied link', async () => {
  const { files, notices, addPhoto, addTile, runTask } =
    await createConnectedApp();

  await runTask(await addTile({ type: 'imageHost' }), [
    await addPhoto(),
    files.addFile({ name: 'notes.txt' }),
  ]);

  expect(notices).toMatchObject([{ message: 'Link copied · 1 skipped' }]);
});
