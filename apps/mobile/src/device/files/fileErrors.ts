import {
  ServiceError,
  type ServiceErrorCode,
} from '../../services/serviceError';

// Expo gives every system error one code, so only the message tells them
// apart. Order matters: Java reports EACCES as a FileNotFoundException.
const MESSAGE_PATTERNS: [ServiceErrorCode, RegExp][] = [
  [
    'storageFull',
    /ENOSPC|No space left on device|isn.t enough space|is out of space/,
  ],
  [
    'accessDenied',
    /EACCES|EPERM|EROFS|(Security|UnsupportedOperation)Exception|don.t have permission|is read.only/,
  ],
  [
    'fileNotFound',
    /ENOENT|FileNotFoundException|does(n.t| not) exist|no such file/,
  ],
];

/** Runs `operation` and rethrows a known system error as a `ServiceError`. */
export async function translateFileErrors<Result>(
  operation: () => Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const message = String(error);
    const match = MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(message));
    if (!match || error instanceof ServiceError) {
      throw error;
    }
    throw new ServiceError(match[0], message, { cause: error });
  }
}

/** Returns null for a `fileNotFound` error and rethrows any other. */
export function ignoreMissingFile(error: unknown): null {
  if (error instanceof ServiceError && error.code === 'fileNotFound') {
    return null;
  }
  throw error;
}
