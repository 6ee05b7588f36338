/** Reports a problem of the machine's set-up. Its message names the fix. */
export class SetupError extends Error {
  override name = 'SetupError';
}

/** Prints a `SetupError` without its stack trace, and any other error in full. */
export function printError(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
}
