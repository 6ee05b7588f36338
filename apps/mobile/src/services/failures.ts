import { AppError, type Failure, type FailureCode } from '../models/failure';
import { ServiceError } from './serviceError';

/** Reduces any thrown value to a `Failure`, dropping the exception's text. */
export function toFailure(error: unknown): Failure {
  if (error instanceof AppError) return error.failure;
  return { code: error instanceof ServiceError ? error.code : 'unexpected' };
}

export function hasFailureCode(
  error: unknown,
  ...codes: FailureCode[]
): boolean {
  return codes.includes(toFailure(error).code);
}

export function isAbortError(error: unknown): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'name' in error &&
    error.name === 'AbortError'
  );
}

/** Writes an error to the device log unless it is a known kind of failure. */
export function logUnexpectedError(error: unknown): void {
  if (hasFailureCode(error, 'unexpected') && !isAbortError(error)) {
    console.error(error);
  }
}
