import { z } from 'zod';

import { storedTileSchema } from '../actions/tileForm';
import { destinationConfigSchema } from '../models/destination';
import { AppError } from '../models/failure';
import { presetSchema } from '../models/preset';
import { nameSchema } from '../models/validation';

export const BACKUP_FORMAT = 'tiledrop-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 5 * 1024 * 1024;

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

// These IDs only tie a step to its preset or destination within the file.
const idSchema = z.object({ id: z.string() });

const tileSchema = storedTileSchema.safeExtend({
  shortcut: z.string().max(60).nullable(),
});

export const backupSchema = headerSchema.extend({
  presets: z.array(presetSchema.and(idSchema)),
  destinations: z.array(destinationConfigSchema.and(idSchema)),
  grids: z.array(z.object({ name: nameSchema, tiles: z.array(tileSchema) })),
});

export type Backup = z.infer<typeof backupSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const code = text.includes(BACKUP_FORMAT)
      ? 'backupDamaged'
      : 'backupUnrecognized';
    throw new AppError(code, { cause });
  }
}

/** Throws an `AppError` that names why `text` is not a usable backup. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new AppError('backupUnrecognized');
  if (header.data.version > BACKUP_VERSION) throw new AppError('backupNewer');

  const result = backupSchema.safeParse(json);
  if (result.success) return result.data;
  const path = result.error.issues[0]?.path.join('.') ?? '';
  throw new AppError({ code: 'backupInvalid', parameters: { path } });
}
