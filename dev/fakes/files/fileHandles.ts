import type {
  FileReader,
  FileWriter,
} from '@tiledrop/mobile/src/services/fileService';

import type { FakeContext } from '../fakeContext';
import type { DiskEntry } from './fakeDisk';

/** Opens readers and writers, counts them and injects write faults. */
export function createFileHandles({ disk, process }: FakeContext) {
  const openHandles = new Set<FileReader | FileWriter>();
  let nextWriteFault: 'corruption' | 'failure' | null = null;

  async function beginAccess(
    handle: FileReader | FileWriter,
    operationName: string
  ) {
    await process.beginOperation(operationName);
    if (!openHandles.has(handle)) {
      throw new Error(`${operationName} was called on a closed handle`);
    }
  }

  function writeBytes(entry: DiskEntry, bytes: Uint8Array) {
    const fault = nextWriteFault;
    nextWriteFault = null;
    if (fault === 'failure') {
      disk.appendBytes(entry, bytes.subarray(0, bytes.length / 2));
      throw new Error(`I/O error while writing ${entry.path}`);
    }
    disk.appendBytes(
      entry,
      fault === 'corruption' ? bytes.map((byte) => ~byte) : bytes
    );
  }

  return {
    createReader(entry: DiskEntry): FileReader {
      const bytes = disk.readBytes(entry);
      let offset = 0;
      const reader: FileReader = {
        async readChunk(maxByteCount) {
          await beginAccess(reader, 'files.readChunk');
          const chunk = bytes.slice(offset, offset + maxByteCount);
          offset += chunk.length;
          return chunk;
        },
        async close() {
          openHandles.delete(reader);
        },
      };
      openHandles.add(reader);
      return reader;
    },
    createWriter(entry: DiskEntry): FileWriter {
      disk.truncateFile(entry);
      const writer: FileWriter = {
        async writeChunk(bytes) {
          await beginAccess(writer, 'files.writeChunk');
          writeBytes(entry, bytes);
        },
        async close() {
          openHandles.delete(writer);
          await process.beginOperation('files.closeWriter');
          if (disk.findEntry(entry.path) === entry) disk.saveEntry(entry);
          await disk.flush();
        },
      };
      openHandles.add(writer);
      return writer;
    },
    getOpenHandleCount: () => openHandles.size,
    /** Makes the next chunk arrive with the right size and wrong bytes. */
    corruptNextWrite() {
      nextWriteFault = 'corruption';
    },
    /** Makes the next chunk fail after half of it was written. */
    failNextWrite() {
      nextWriteFault = 'failure';
    },
  };
}
