import { lightFormat } from 'date-fns/lightFormat';

import { AppError } from '../models/failure';
import {
  applyBackup,
  buildBackup,
  type ImportSummary,
} from '../runtime/backup';
import { MAX_BACKUP_BYTES, parseBackup } from '../runtime/backupFile';
import type { Runtime } from '../runtime/createRuntime';
import { writeFileBytes } from '../storage/fileContents';
import { createNameAllocator } from '../storage/nameAllocator';
import { pickTextFile } from '../storage/pickTextFile';
import type { DataStores } from './dataStores';

/** Creates the backup commands, which reject with the cause of a failure. */
export function createBackupCommands(
  { database, services, storage }: Runtime,
  stores: DataStores
) {
  const { files, pickers } = services;

  async function buildDocument() {
    const backup = await database.runTransaction(buildBackup);
    const bytes = new TextEncoder().encode(
      `${JSON.stringify(backup, null, 2)}\n`
    );
    if (bytes.length > MAX_BACKUP_BYTES) throw new AppError('backupTooLarge');
    const name = `tiledrop-${lightFormat(new Date(), 'yyyy-MM-dd')}.json`;
    return { name, mimeType: 'application/json', bytes };
  }

  return {
    async shareBackup() {
      return storage.sharing.shareDocument(await buildDocument());
    },

    /** Asks for a directory. Returns the file's name, or null if cancelled. */
    async saveBackup(): Promise<string | null> {
      const { bytes, ...file } = await buildDocument();
      const directory = await pickers.pickDirectory();
      if (!directory) return null;
      const { uri, name } = await createNameAllocator(files).createUniqueEntry({
        ...file,
        directoryUri: directory.uri,
      });
      try {
        await writeFileBytes(files, uri, bytes);
        return name;
      } catch (error) {
        await files.deleteEntry(uri);
        throw error;
      }
    },

    /** Asks for a file and adds all of it or nothing. Null means cancelled. */
    async importBackup(): Promise<ImportSummary | null> {
      const text = await pickTextFile(
        services,
        MAX_BACKUP_BYTES,
        'backupTooLarge'
      );
      if (text === null) return null;
      const backup = parseBackup(text);
      const summary = await database.runTransaction((transaction) =>
        applyBackup(backup, transaction, services.generateUuid)
      );
      await Promise.all([
        stores.presets.getState().loadPresets(),
        stores.destinations.getState().loadDestinations(),
        stores.tiles.getState().loadAllTiles(),
        stores.grids.getState().loadGrids(),
      ]);
      return summary;
    },
  };
}
