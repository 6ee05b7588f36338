import { act, screen } from '@testing-library/react-native';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { createTestApp } from '@tiledrop/dev/testing/createTestApp';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

const TITLE = 'Send 1 item to…';

async function shareLink({ services }) {
  await act(() =>
    services.sharing.receiveShare([
      { kind: 'url', url: 'https://example.org/a' },
    ])
  );
  await screen.findByText(TITLE);
}

test('offers only the tiles that accept the items', async () => {
  const app = await createTestApp({ entitlement: createEntitlement('trial') });
  const shortenTile = await app.addTile({ type: 'shortenUrl' });
  const resizeTile = await app.addTile({ type: 'resizeImage' });

  await shareLink(await renderApp({ app }));

  expect(
    screen.getByRole('button', { name: shortenTile.label })
  ).toBeOnTheScreen();
  expect(screen.queryByText(resizeTile.label)).toBeNull();
});

test('hides while Subscription is open', async () => {
  const app = await renderApp();
  await shareLink(app);

  await pressButton('Subscribe…');

  expect(app.getRouteName()).toBe('Subscription');
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('returns with its items when Subscription is closed', async () => {
  await shareLink(await renderApp());
  await pressButton('Subscribe…');

  await pressButton('Close');

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
