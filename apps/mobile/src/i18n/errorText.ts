import type { Failure } from '../models/failure';
import { toFailure } from '../services/failures';
import { i18n } from '.';
import validation from './en/validation.json';

export function describeFailure({ code, parameters }: Failure): string {
  return i18n.t(`errors.${code}`, { replace: parameters });
}

/** Returns a message fit to show for any thrown value. */
export function describeError(error: unknown): string {
  return describeFailure(toFailure(error));
}

function isValidationKey(message: string): message is keyof typeof validation {
  return Object.hasOwn(validation, message);
}

/** Translates the message of a schema's issue, if there is one. */
export function describeValidation(
  message: string | undefined
): string | undefined {
  if (message === undefined) return undefined;
  return i18n.t(`validation.${isValidationKey(message) ? message : 'invalid'}`);
}
