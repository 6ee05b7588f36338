import type { FileService } from '../services/fileService';

export const CHUNK_BYTES = 4 * 1024 * 1024;

/** Returns the first `maxByteCount` bytes of a file, or all of a shorter one. */
export async function readFileBytes(
  files: FileService,
  uri: string,
  maxByteCount: number
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(maxByteCount);
  let byteCount = 0;
  const reader = await files.openReader(uri);
  try {
    while (byteCount < maxByteCount) {
      const chunk = await reader.readChunk(
        Math.min(CHUNK_BYTES, maxByteCount - byteCount)
      );
      if (chunk.length === 0) break;
      bytes.set(chunk, byteCount);
      byteCount += chunk.length;
    }
  } finally {
    await reader.close();
  }
  return bytes.subarray(0, byteCount);
}

/** Replaces the contents of an existing file with the concatenated `parts`. */
export async function writeFileBytes(
  files: FileService,
  uri: string,
  ...parts: Uint8Array[]
): Promise<void> {
  const writer = await files.openWriter(uri);
  try {
    for (const bytes of parts) {
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        await writer.writeChunk(bytes.slice(offset, offset + CHUNK_BYTES));
      }
    }
  } finally {
    await writer.close();
  }
}
