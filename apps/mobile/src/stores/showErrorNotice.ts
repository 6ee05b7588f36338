import { describeError } from '../i18n/errorText';
import type { Runtime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../services/failures';

/** Shows a thrown value in a toast, and logs it if it is unexpected. */
export function showErrorNotice({ showNotice }: Runtime, error: unknown): void {
  logUnexpectedError(error);
  showNotice({ tone: 'error', message: describeError(error) });
}
