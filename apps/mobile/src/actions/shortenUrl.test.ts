import { createConnectedApp } from '@tiledrop/dev/testing/createConnectedApp';

async function shortenText(text) {
  const app = await createConnectedApp();
  await app.stores.commands.shortenText(text);
  await app.runtime.waitUntilIdle();
  return {
    ...app,
    sentUrls: app.server.requests.map(({ body }) => JSON.parse(body).url),
  };
}

test('copies the short link and says so', async () => {
  const { device, notices } = await shortenText('https://example.org/a');

  expect(device.getState().clipboardText).toBe('https://drop.example/1');
  expect(notices).toMatchObject([{ tone: 'success', message: 'Link copied' }]);
});

describe.each([
  'https://example.org/a',
  'https://example.org/wiki/Go_(game)',
  'https://example.org/@51.5,-0.12,14z',
  'https://example.org/p?draft&next=a%2Fb#top',
])('%s', (url) => {
  test('is sent unchanged', async () => {
    expect((await shortenText(` ${url}\n`)).sentUrls).toEqual([url]);
  });

  test('is found whole below a line of text', async () => {
    expect((await shortenText(`Notes\n${url}`)).sentUrls).toEqual([url]);
  });
});

test('copies several links one per line, in input order', async () => {
  const { device } = await shortenText(
    'See https://example.org/a, then https://example.org/b.'
  );

  expect(device.getState().clipboardText).toBe(
    'https://drop.example/1\nhttps://drop.example/2'
  );
});

test.each([
  ['plain text', 'hello'],
  ['another scheme', 'ftp://example.org/a'],
  ['2,049 characters', 'https://example.org/'.padEnd(2049, 'a')],
])('says "No link selected" for %s', async (_, text) => {
  const { notices } = await shortenText(text);

  expect(notices).toEqual([{ tone: 'error', message: 'No link selected' }]);
});

describe('a rate limit in the middle of a drop', () => {
  const message = 'Too many requests. Wait a minute and try again.';

  async function reachRateLimit() {
    const app = await createConnectedApp();
    app.server.queueReplies('success', {
      status: 429,
      body: { code: 'rate_limited', message },
    });
    const task = await app.runTask(
      await app.addTile({ type: 'shortenUrl' }),
      ['a', 'b', 'c'].map((path) => ({
        kind: 'url',
        url: `https://example.org/${path}`,
      }))
    );
    return { ...app, task };
  }

  test("fails at once with the server's message", async () => {
    const { notices, server } = await reachRateLimit();

    expect(notices.at(-1)).toMatchObject({
      tone: 'error',
      message: `Link copied · 2 failed: ${message}`,
    });
    expect(server.requests).toHaveLength(2);
  });

  test('leaves a retry only the remaining links', async () => {
    const { device, stores, task, waitForTask } = await reachRateLimit();

    await stores.history.getState().retryTask(task.id);
    await waitForTask(task.id);

    expect(device.getState().clipboardText.split('\n')).toEqual([
      'https://drop.example/1',
      'https://drop.example/3',
      'https://drop.example/4',
    ]);
  });
});

test.each([
  '\u202ahttps://example.org/a\u202c',
  'https://example.org/a\u200b',
  'See \u2066https://example.org/a\u2069 now',
])('leaves the invisible marks of %j out of the link', async (text) => {
  const { sentUrls } = await shortenText(text);

  expect(sentUrls).toEqual(['https://example.org/a']);
});
