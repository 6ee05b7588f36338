import { sendFile } from './transport';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startUpload() {
  const uploadFile = jest.fn(
    ({ signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject))
  );
  const response = sendFile(
    { uploadFile },
    { signal: new AbortController().signal, onProgress: jest.fn() }
  );
  return { response, request: uploadFile.mock.calls[0][0] };
}

test('times out after 30 seconds without progress', async () => {
  const { response } = startUpload();

  jest.advanceTimersByTime(30_000);

  await expect(response).rejects.toMatchObject({
    failure: { code: 'timeout' },
  });
});

test('lets a slow upload go on while it makes progress', () => {
  const { request } = startUpload();

  jest.advanceTimersByTime(29_000);
  request.onProgress(1, 100);
  jest.advanceTimersByTime(29_000);

  expect(request.signal.aborted).toBe(false);
});
