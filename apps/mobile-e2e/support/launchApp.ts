import type { Page } from '@playwright/test';
import type { DeviceState } from '@tiledrop/dev/fakes/deviceState';
import { createEntitlement } from '@tiledrop/dev/fakes/fakeBillingService';
import { DEVICE_STORAGE_KEY } from '@tiledrop/dev/fakes/persistentDevice';
import type { AppSeed } from '@tiledrop/dev/preview/seedApp';

import { mountApp } from './mountApp';
import { createPhone, type Phone } from './phone';
import { getServers } from './servers';

export interface LaunchOptions extends AppSeed {
  /** Defaults to the real server. */
  apiUrl?: string;
  entitlement?: DeviceState['entitlement']['status'];
  /** The state of the phone at the first launch. */
  device?: Partial<DeviceState>;
}

/** Installs the app on a new phone and opens it. */
export async function launchApp(
  page: Page,
  fontScale: number,
  {
    apiUrl = getServers().apiUrl,
    entitlement = 'none',
    device,
    ...seed
  }: LaunchOptions = {}
): Promise<Phone> {
  await page.addInitScript(
    ([key, initialState]) =>
      localStorage.setItem(key, localStorage.getItem(key) ?? initialState),
    [
      DEVICE_STORAGE_KEY,
      JSON.stringify({
        entitlement: createEntitlement(entitlement),
        ...device,
      }),
    ]
  );
  // A running preview would otherwise reload the page when a file is saved.
  await page.routeWebSocket(/./, () => undefined);

  const parameters = new URLSearchParams({
    apiUrl,
    fontScale: String(fontScale),
    deferMount: '',
  });
  const [bundle] = await Promise.all([
    page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: 0 }
    ),
    page.goto(`${getServers().previewUrl}/?${parameters}`),
  ]);
  if (!bundle.ok()) {
    const { message } = await (await page.request.get(bundle.url())).json();
    throw new Error(`The preview does not bundle: ${message}`);
  }
  await mountApp(page, seed);
  return createPhone(page);
}
