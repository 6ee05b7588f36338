import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { pressButton } from '@tiledrop/dev/testing/pressButton';
import { renderApp } from '@tiledrop/dev/testing/renderApp';

const renderSettings = (device) => renderApp({ route: ['Settings'], device });

test.each([
  ['none', /free for 14 days/],
  ['trial', /14 days left/],
  ['active', /paid until/],
  ['expired', /Subscription ended/],
])('describes the subscription status %s', async (status, expectedText) => {
  await renderSettings({ entitlement: createEntitlement(status) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('stores the number of parallel tasks', async () => {
  const { runtime } = await renderSettings();

  await fireEvent.press(screen.getByRole('radio', { name: '1' }));

  await screen.findByRole('radio', { name: '1', checked: true });
  expect(await runtime.database.settings.getSettings()).toMatchObject({
    parallelTasks: 1,
  });
});

test('opens the system settings when notifications are denied', async () => {
  const { device } = await renderSettings({ notificationPermission: 'denied' });

  await pressButton(/^Notifications are off/);

  expect(device.getState().launches).toEqual([
    { kind: 'settings', target: 'notifications' },
  ]);
});

test('hides the notification row once the permission is granted', async () => {
  const { device } = await renderSettings({ notificationPermission: 'denied' });
  await screen.findByText('Notifications are off');

  await act(() => device.setState({ isForeground: false }));
  await act(() =>
    device.setState({ isForeground: true, notificationPermission: 'granted' })
  );

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen()
  );
});

test('names the cause of a refused backup', async () => {
  const { files, services } = await renderSettings();
  const content = JSON.stringify({ format: 'tiledrop-backup', version: 2 });
  services.pickers.queueFiles([files.addFile({ name: 'a.json', content })]);

  await pressButton('Import a backup');

  expect(await screen.findByText(/newer version/)).toBeOnTheScreen();
});
