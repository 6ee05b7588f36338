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
