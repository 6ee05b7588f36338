import { expect } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import type { Phone } from './phone';

/** Sends from the open system share sheet, and returns what it sent. */
export async function sendToNearbyDevice(phone: Phone) {
  const readShares = async () => (await phone.getState()).sentShares;
  await phone.confirmShareSheet();
  await expect.poll(readShares).toHaveLength(1);
  return (await readShares())[0];
}

/** Returns the text of each file in a zip archive, by path. */
export function readZipTexts(archive: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(archive))
      .filter(([path]) => !path.endsWith('/'))
      .map(([path, bytes]) => [path, strFromU8(bytes)])
  );
}
