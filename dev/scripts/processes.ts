import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { SetupError } from './setupError';

const POLL_INTERVAL_MS = 50;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 3000;

const hasExited = (child: ChildProcess) =>
  child.exitCode !== null || child.signalCode !== null;

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill();
  await once(child, 'exit');
  clearTimeout(killTimer);
}

/** Waits until `url` answers with success, and stops `child` if it does not. */
export async function waitUntilReady(
  child: ChildProcess,
  url: string
): Promise<ChildProcess> {
  const signal = AbortSignal.timeout(START_TIMEOUT_MS);
  while (!hasExited(child) && !signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    await response?.body?.cancel();
    if (response?.ok) return child;
    await waitForDelay(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new SetupError(
    `${child.spawnargs.join(' ')} did not start serving ${url}. Its output above gives the cause.`
  );
}
