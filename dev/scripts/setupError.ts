/** Reports a problem of the machine's set-up. Its message names the fix. */
export class SetupError extends Error {
  override name = 'SetupError';
}
