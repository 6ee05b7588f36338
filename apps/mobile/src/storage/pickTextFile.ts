import { AppError, type FailureCode } from '../models/failure';
import type { Services } from '../services/services';
import { readFileBytes } from './fileContents';

/**
 * Returns the UTF-8 text of a file that the user picks, or null if they cancel.
 * The picker's copy is deleted at once, because it may hold a private key.
 */
export async function pickTextFile(
  { files, pickers }: Services,
  maxByteCount: number,
  tooLargeCode: FailureCode
): Promise<string | null> {
  const file = await pickers.pickFileCopy();
  if (!file) return null;
  try {
    const bytes = await readFileBytes(files, file.uri, maxByteCount + 1);
    if (bytes.length > maxByteCount) throw new AppError(tooLargeCode);
    return new TextDecoder().decode(bytes);
  } finally {
    await files.discardTemporaryCopy(file.uri);
  }
}
